-- Up Migration

-- The SHA-256 of each deleted user's random id. It tells the user's devices to erase their copy,
-- which a missing users row cannot: a restored backup may lack a user who still exists.
CREATE TABLE deleted_users (
  id_hash bytea PRIMARY KEY
);
