-- Up Migration

-- A user has one business. Its row is locked to assign sequence and entry numbers.
CREATE TABLE businesses (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  last_sequence integer NOT NULL DEFAULT 0,
  last_entry_number integer NOT NULL DEFAULT 0
);

CREATE TABLE changes (
  user_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  sequence integer NOT NULL,
  id text NOT NULL,
  cursor_token uuid NOT NULL DEFAULT gen_random_uuid(),
  revision_count integer NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, sequence),
  UNIQUE (id, user_id)
);

CREATE TABLE revisions (
  user_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id text NOT NULL,
  sequence integer NOT NULL,
  position integer NOT NULL,
  collection text NOT NULL,
  record_id text NOT NULL,
  version integer NOT NULL CHECK (version > 0),
  parent_id text,
  action text NOT NULL CHECK (action IN ('create', 'update', 'delete', 'post')),
  at timestamptz NOT NULL,
  device_id text NOT NULL,
  device_name text NOT NULL,
  snapshot json NOT NULL,
  entry_number integer,
  PRIMARY KEY (id, user_id),
  UNIQUE (user_id, sequence, position)
);

-- The current revision of each record.
CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  collection text NOT NULL,
  record_id text NOT NULL,
  revision_id text NOT NULL,
  PRIMARY KEY (user_id, collection, record_id)
);

CREATE TABLE entries (
  user_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id text NOT NULL,
  entry_number integer,
  date date,
  description text NOT NULL,
  counterparty_id text,
  status text NOT NULL CHECK (status IN ('draft', 'posted', 'voided')),
  source text NOT NULL,
  flags text[] NOT NULL,
  evidence_ids text[] NOT NULL,
  import_batch_id text,
  version integer NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (entry_number, user_id),
  CHECK (status <> 'posted' OR (date IS NOT NULL AND entry_number IS NOT NULL))
);

CREATE TABLE entry_lines (
  user_id uuid NOT NULL,
  entry_id text NOT NULL,
  position integer NOT NULL,
  account_id text NOT NULL,
  side text NOT NULL CHECK (side IN ('debit', 'credit')),
  amount_yen bigint NOT NULL CHECK (amount_yen > 0),
  tax_category text NOT NULL,
  tax_amount_yen bigint NOT NULL CHECK (tax_amount_yen >= 0),
  PRIMARY KEY (user_id, entry_id, position),
  FOREIGN KEY (user_id, entry_id) REFERENCES entries ON DELETE CASCADE
);

CREATE FUNCTION assert_entry_balances(owner_id uuid, checked_entry_id text) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  imbalance_yen numeric;
BEGIN
  SELECT sum(CASE side WHEN 'debit' THEN amount_yen ELSE -amount_yen END) INTO imbalance_yen
  FROM entry_lines WHERE user_id = owner_id AND entry_id = checked_entry_id;
  IF imbalance_yen = 0 THEN
    RETURN;
  END IF;
  IF EXISTS (
    SELECT FROM entries WHERE user_id = owner_id AND id = checked_entry_id AND status = 'posted'
  ) THEN
    RAISE check_violation USING MESSAGE = format('Posted entry %L does not balance', checked_entry_id);
  END IF;
END $$;

CREATE FUNCTION check_entry_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM assert_entry_balances(NEW.user_id, NEW.id);
  RETURN NULL;
END $$;

CREATE FUNCTION check_entry_line_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    PERFORM assert_entry_balances(OLD.user_id, OLD.entry_id);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    PERFORM assert_entry_balances(NEW.user_id, NEW.entry_id);
  END IF;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER posted_entry_balances AFTER INSERT OR UPDATE ON entries
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_entry_row();
CREATE CONSTRAINT TRIGGER posted_entry_balances AFTER INSERT OR UPDATE OR DELETE ON entry_lines
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_entry_line_row();

-- Rows are removed only by the cascade that follows deleting their user.
CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' AND NOT EXISTS (SELECT FROM users WHERE id = OLD.user_id) THEN
    RETURN OLD;
  END IF;
  RAISE restrict_violation USING MESSAGE = format('Table %I is append-only', TG_TABLE_NAME);
END $$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON revisions
  FOR EACH ROW EXECUTE FUNCTION reject_modification();
CREATE TRIGGER no_truncate BEFORE TRUNCATE ON revisions
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON changes
  FOR EACH ROW EXECUTE FUNCTION reject_modification();
