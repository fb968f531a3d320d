-- Up Migration
CREATE TABLE ai_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Orders the conversation: a question and its answer have the same `at`.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  role text NOT NULL CHECK (role IN ('user', 'assistant')),
  text text NOT NULL,
  -- The attached draft. No foreign key, because the draft may not have been synced yet.
  entry_id text,
  at timestamptz NOT NULL,
  -- The remaining columns are set on answers only.
  question_id uuid UNIQUE REFERENCES ai_messages ON DELETE CASCADE,
  advice jsonb,
  -- The topic and facts that the next reply builds on.
  inquiry jsonb
);
CREATE INDEX ON ai_messages (user_id, sequence);
