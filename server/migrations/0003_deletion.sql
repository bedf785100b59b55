-- Outlives its user, so that each of the account's devices can learn that it is gone.
CREATE TABLE deletion_jobs (
  user_id uuid PRIMARY KEY,
  step smallint NOT NULL DEFAULT 0 CHECK (step BETWEEN 0 AND 5),
  state text GENERATED ALWAYS AS (CASE step WHEN 0 THEN 'pending' WHEN 5 THEN 'done' ELSE 'running' END) STORED,
  token_hashes text[] NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON deletion_jobs USING gin (token_hashes);
CREATE INDEX ON deletion_jobs (updated_at) WHERE state <> 'done';
