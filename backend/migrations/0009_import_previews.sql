-- Up Migration

-- Statements uploaded for a preview. Importing one moves it to evidence_files.
CREATE TABLE temporary_files (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_key text NOT NULL,
  mime text NOT NULL,
  content bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, file_key)
);
ALTER TABLE temporary_files ALTER COLUMN content SET STORAGE EXTERNAL;

-- Stored because the process that reads a PDF need not be the one that is asked for its progress.
CREATE TABLE page_progress (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_key text NOT NULL,
  page_number integer NOT NULL,
  page_count integer NOT NULL,
  PRIMARY KEY (user_id, file_key)
);
