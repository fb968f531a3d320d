-- Up Migration
CREATE TABLE evidence_files (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_key text NOT NULL,
  mime text NOT NULL,
  sha256 text NOT NULL,
  content bytea NOT NULL,
  uploaded_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, file_key)
);
-- Images and PDFs are already compressed.
ALTER TABLE evidence_files ALTER COLUMN content SET STORAGE EXTERNAL;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON evidence_files
  FOR EACH ROW EXECUTE FUNCTION reject_modification();

-- Readings already paid for, returned again when a request is retried.
CREATE TABLE receipt_readings (
  user_id uuid NOT NULL,
  file_key text NOT NULL,
  reading json NOT NULL,
  PRIMARY KEY (user_id, file_key),
  FOREIGN KEY (user_id, file_key) REFERENCES evidence_files ON DELETE CASCADE
);

-- One row per quota unit. A month's usage is its row count.
CREATE TABLE quota_charges (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  charge_key text NOT NULL,
  month text NOT NULL CHECK (month ~ '^\d{4}-\d{2}$'),
  PRIMARY KEY (user_id, charge_key)
);
CREATE INDEX ON quota_charges (user_id, month);
