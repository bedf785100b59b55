CREATE TABLE fixtures (
  id text PRIMARY KEY,
  -- These three serve to recognise the match in the next import.
  season text NOT NULL,
  round text NOT NULL,
  local_date date NOT NULL,
  competition text NOT NULL,
  home text NOT NULL,
  away text NOT NULL,
  kickoff timestamptz NOT NULL,
  kickoff_confirmed boolean NOT NULL,
  home_score smallint CHECK (home_score >= 0),
  away_score smallint CHECK (away_score >= 0),
  -- The row stays, so that a match that comes back has its id again.
  cancelled boolean NOT NULL,
  CHECK ((home_score IS NULL) = (away_score IS NULL))
);
CREATE INDEX ON fixtures (season);
CREATE INDEX ON fixtures (kickoff) WHERE NOT cancelled;
