CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- The last version given to one of this user's records.
  sync_version bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  can_create_account boolean NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- One row for each token pair. The pairs of one sign-in share a session_id.
CREATE TABLE session_tokens (
  refresh_token_hash bytea PRIMARY KEY,
  access_token_hash bytea NOT NULL UNIQUE,
  -- The refresh token that was exchanged for this pair.
  parent_token_hash bytea,
  session_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  access_expires_at timestamptz NOT NULL,
  refresh_expires_at timestamptz NOT NULL
);
CREATE INDEX ON session_tokens (session_id);
CREATE INDEX ON session_tokens (user_id);

-- What remains of a purged session, so that a later account deletion still revokes its token.
CREATE TABLE expired_tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON expired_tokens (user_id);

-- Token hashes of deleted accounts. They hold no user data and let a phone learn of the deletion.
CREATE TABLE revoked_tokens (
  token_hash bytea PRIMARY KEY
);

-- The column order and types are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The highest version in each of a user's entity tables.
CREATE TABLE sync_cursors (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  entity text NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (user_id, entity)
);
