-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  biometric_enabled boolean NOT NULL DEFAULT false,
  mfa_method text NOT NULL DEFAULT 'none' CHECK (mfa_method IN ('none', 'email', 'totp')),
  plan_tier text NOT NULL DEFAULT 'free'
    CHECK (plan_tier IN ('free', 'standard', 'premium', 'vip')),
  plan_source text NOT NULL DEFAULT 'none' CHECK (plan_source IN ('none', 'store', 'web')),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
