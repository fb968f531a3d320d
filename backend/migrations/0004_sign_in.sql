-- Up Migration
ALTER TABLE users
  ADD COLUMN encrypted_totp_secret text,
  -- The 30-second step of the last accepted code, so that no code is accepted twice.
  ADD COLUMN last_totp_step integer NOT NULL DEFAULT 0,
  ADD CHECK ((mfa_method = 'totp') = (encrypted_totp_secret IS NOT NULL));

-- A request that waits for a code, with what to apply once the code is accepted.
CREATE TABLE auth_challenges (
  token_hash bytea PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('signUp', 'signIn', 'reset', 'mfaSetup')),
  email text NOT NULL,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  code_digest text,
  new_password_hash text,
  encrypted_totp_secret text,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth_challenges (user_id);

CREATE TABLE recovery_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code_digest text NOT NULL,
  PRIMARY KEY (user_id, code_digest)
);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
