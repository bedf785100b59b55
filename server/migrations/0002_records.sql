-- A sync locks the user's row anyway, so its counters live there and cost no second write.
ALTER TABLE users
  ADD sync_revision bigint NOT NULL DEFAULT 0,
  ADD sync_checkpoint uuid,
  ADD sync_window_ends_at timestamptz NOT NULL DEFAULT 'epoch',
  ADD sync_calls integer NOT NULL DEFAULT 0;

-- A random name for each state that an account has been in. A cursor holds one, so a database
-- restored from an older backup can tell that it never saw that state.
CREATE TABLE sync_checkpoints (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  made_on date NOT NULL DEFAULT current_date,
  PRIMARY KEY (user_id, id)
);

-- One row a record, of any kind. Without a row in the kind's own table, it is a tombstone.
CREATE TABLE record_versions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  updated_at text NOT NULL,
  updated_ms bigint NOT NULL CHECK (updated_ms >= 0),
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, kind, id),
  UNIQUE (user_id, revision)
);

-- An ISO time as the device wrote it: timestamptz would drop the offset, and with it the local day.
CREATE DOMAIN moment AS text CHECK (VALUE LIKE '____-__-__T__:__%');
CREATE DOMAIN cents AS integer CHECK (VALUE >= 0);

CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  goal text NOT NULL CHECK (goal IN ('stop', 'reduce')),
  quit_start date NOT NULL,
  weekly_spend_cents cents NOT NULL CHECK (weekly_spend_cents <= 10000000),
  weekly_limit_cents cents CHECK (weekly_limit_cents <= 10000000),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
  reasons text[] NOT NULL CHECK (cardinality(reasons) <= 5),
  savings_name text,
  savings_cents cents,
  created_at moment,
  CHECK ((savings_name IS NULL) = (savings_cents IS NULL))
);

CREATE TABLE day_logs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  held boolean NOT NULL,
  amount_bet_cents cents,
  mood smallint NOT NULL CHECK (mood BETWEEN 1 AND 5),
  note text NOT NULL,
  PRIMARY KEY (user_id, date),
  CHECK (NOT (held AND amount_bet_cents > 0))
);

CREATE TABLE urges (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  at moment NOT NULL,
  intensity smallint NOT NULL CHECK (intensity BETWEEN 1 AND 10),
  trigger text NOT NULL CHECK (trigger IN ('match', 'boredom', 'ad', 'payday', 'other')),
  outcome text NOT NULL CHECK (outcome IN ('resisted', 'bet')),
  last_night boolean NOT NULL,
  note text NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE breathing_sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  started_at moment NOT NULL,
  seconds smallint NOT NULL CHECK (seconds BETWEEN 0 AND 3600),
  completed boolean NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- No key to the fixtures: a plan is the user's own text and outlives its match.
CREATE TABLE match_plans (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  fixture_id text COLLATE "C" NOT NULL,
  risk text NOT NULL CHECK (risk IN ('low', 'medium', 'high')),
  plan text NOT NULL,
  remind_minutes_before smallint NOT NULL CHECK (remind_minutes_before BETWEEN 15 AND 240),
  ai_drafted boolean NOT NULL,
  PRIMARY KEY (user_id, fixture_id)
);

CREATE TABLE week_plans (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  week_start date NOT NULL CHECK (extract(isodow FROM week_start) = 1),
  items jsonb NOT NULL CHECK (jsonb_array_length(items) <= 21),
  ai_drafted boolean NOT NULL,
  PRIMARY KEY (user_id, week_start)
);

CREATE TABLE programme_progress (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  day smallint NOT NULL CHECK (day BETWEEN 1 AND 30),
  completed_at moment NOT NULL,
  PRIMARY KEY (user_id, day)
);

CREATE TABLE milestones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  run_start date NOT NULL,
  days integer NOT NULL CHECK (days > 0),
  PRIMARY KEY (user_id, run_start)
);

CREATE TABLE article_marks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  article_id text COLLATE "C" NOT NULL,
  read boolean NOT NULL,
  saved boolean NOT NULL,
  PRIMARY KEY (user_id, article_id)
);
