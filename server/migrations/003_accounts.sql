-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- provider:subject
  auth_uid text NOT NULL UNIQUE,
  display_name text NOT NULL DEFAULT '',
  region_code text NOT NULL DEFAULT 'TPE' REFERENCES regions,
  push_enabled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- Not linked to users: a token must stay spent after its account is deleted.
CREATE TABLE used_id_tokens (
  claims_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
