-- Up Migration

-- The store's last answer about each subscription. The primary key ties it to one user.
CREATE TABLE store_subscriptions (
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  -- Apple's originalTransactionId or Google's purchase token.
  id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Both are null while the subscription grants nothing.
  tier text CHECK (tier IN ('standard', 'premium', 'vip')),
  expires_at timestamptz,
  is_test boolean NOT NULL,
  -- Null once the subscription has ended for good.
  next_read_at timestamptz,
  PRIMARY KEY (store, id),
  CHECK ((tier IS NULL) = (expires_at IS NULL))
);
CREATE INDEX ON store_subscriptions (user_id);
CREATE INDEX ON store_subscriptions (next_read_at);
