CREATE TABLE intakes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('vitamin', 'supplement', 'medication', 'injection')),
  dose_text text NOT NULL,
  note text,
  schedule jsonb,
  previous_schedules jsonb NOT NULL,
  rescheduled_at timestamptz,
  has_reminders boolean NOT NULL,
  stock_count integer CHECK (stock_count >= 0),
  stock_counted_at timestamptz,
  active boolean NOT NULL,
  archived_at timestamptz,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON intakes (user_id, version);

CREATE TABLE dose_logs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  intake_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('taken', 'skipped')),
  taken_at timestamptz NOT NULL,
  local_date date NOT NULL,
  slot_time text,
  dose_text text NOT NULL,
  site text CHECK (site IN ('abdomen_L', 'abdomen_R', 'thigh_L', 'thigh_R', 'arm_L', 'arm_R')),
  feeling text,
  note text,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, intake_id) REFERENCES intakes DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON dose_logs (user_id, version);
CREATE INDEX ON dose_logs (user_id, local_date);
