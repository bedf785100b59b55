-- An account made with Apple may have neither an address nor a password.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  password_hash text,
  -- No account is made without the two boxes, so this also dates the agreement.
  created_at timestamptz NOT NULL DEFAULT now(),
  -- Set with the deletion job. It is on this row so that whoever waited for the lock sees it.
  deleting boolean NOT NULL DEFAULT false
) WITH (fillfactor = 80);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  used_on date NOT NULL DEFAULT current_date
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE email_codes (
  email text NOT NULL,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON email_codes (email);

-- The shape that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
