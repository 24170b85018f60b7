CREATE TABLE metrics (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  type text NOT NULL,
  value double precision NOT NULL CHECK (value > 0),
  at timestamptz NOT NULL,
  local_date date NOT NULL,
  source text NOT NULL,
  hrv_method text CHECK (hrv_method IN ('sdnn', 'rmssd')),
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON metrics (user_id, version);
CREATE INDEX ON metrics (user_id, local_date);
