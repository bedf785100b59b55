CREATE TABLE apple_identities (
  subject text PRIMARY KEY,
  -- Deferred, so that a first sign-in can claim the subject before it makes the user.
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  sealed_refresh_token text NOT NULL
);

CREATE TABLE apple_nonces (
  nonce_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON apple_nonces (expires_at);
