-- The mirror of what the store last said. A subscription serves one account; an account may hold
-- several, such as an old one from one store and a current one from the other.
CREATE TABLE subscriptions (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  receipt text NOT NULL,
  revision bigint NOT NULL,
  state text NOT NULL CHECK (state IN ('trial', 'active', 'grace', 'expired')),
  product_id text NOT NULL,
  expires_at timestamptz NOT NULL,
  next_check_at timestamptz NOT NULL
);
CREATE INDEX ON subscriptions (user_id);
