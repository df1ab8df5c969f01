export const accounts = `
  CREATE TABLE users (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    version bigint NOT NULL DEFAULT 0,
    token bigint NOT NULL DEFAULT 0,
    wiped_at timestamptz,
    wipe_repeated boolean NOT NULL DEFAULT false
  );

  CREATE TABLE sign_in_codes (
    email_hash bytea PRIMARY KEY,
    code_hash bytea NOT NULL,
    tries integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE sessions (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
    used_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (user_id);

  CREATE TABLE tokens (
    refresh_hash bytea PRIMARY KEY,
    session_hash bytea NOT NULL UNIQUE,
    parent_hash bytea,
    session_id bigint NOT NULL REFERENCES sessions ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON tokens (session_id);
  CREATE INDEX ON tokens (expires_at);

  -- Unlogged, so that counting a request costs no disk flush. A crash of PostgreSQL only resets the counts.
  CREATE UNLOGGED TABLE rate_limits (
    key bytea PRIMARY KEY,
    count integer NOT NULL,
    expires_at timestamptz NOT NULL
  );
`;
