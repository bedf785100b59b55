CREATE TABLE ai_consents (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  withdrawals integer NOT NULL DEFAULT 0,
  granted_version bigint,
  granted_at timestamptz
);

-- The quota day that is open for each user.
CREATE TABLE coach_days (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  day date NOT NULL,
  ends_at timestamptz NOT NULL,
  provider_calls integer NOT NULL DEFAULT 0
);

-- A unit is held until lapses_at while its reply is awaited, and spent once lapses_at is null.
CREATE TABLE coach_units (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  message_id text NOT NULL,
  day date NOT NULL,
  lapses_at timestamptz,
  PRIMARY KEY (user_id, message_id)
);

-- A message and its reply are one row, so a failed call can't leave half of one behind.
CREATE TABLE coach_exchanges (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  message_id text NOT NULL,
  topic text NOT NULL CHECK (topic IN ('urge', 'evening', 'lapse')),
  message text NOT NULL,
  sent_at timestamptz NOT NULL,
  reply_id text NOT NULL UNIQUE,
  reply text NOT NULL,
  replied_at timestamptz NOT NULL,
  crisis boolean NOT NULL,
  proposal jsonb,
  model text,
  reported_at timestamptz,
  PRIMARY KEY (user_id, message_id)
);
CREATE INDEX coach_exchanges_in_order ON coach_exchanges (user_id, replied_at);
CREATE INDEX coach_exchanges_reported ON coach_exchanges (reported_at) WHERE reported_at IS NOT NULL;

-- For each message, the digest reads a user's recent urges and all their lapses.
CREATE INDEX urges_by_time ON urges (user_id, at);
CREATE INDEX day_logs_lapses ON day_logs (user_id, date) WHERE NOT held;
