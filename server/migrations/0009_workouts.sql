CREATE TABLE workout_plan_days (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  goal_id uuid,
  date date NOT NULL,
  kind text NOT NULL CHECK (kind IN ('strength', 'cardio', 'rest')),
  title text NOT NULL,
  items jsonb NOT NULL,
  cardio jsonb,
  lighter_of uuid,
  is_deload boolean NOT NULL,
  is_skipped boolean NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, goal_id) REFERENCES goals DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON workout_plan_days (user_id, version);
CREATE INDEX ON workout_plan_days (user_id, date);

CREATE TABLE workout_sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  plan_day_id uuid,
  kind text NOT NULL CHECK (kind IN ('strength', 'cardio')),
  title text NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  local_date date NOT NULL,
  status text NOT NULL CHECK (status IN ('in_progress', 'done', 'abandoned')),
  source text NOT NULL,
  items jsonb NOT NULL,
  is_lighter boolean NOT NULL,
  is_deload boolean NOT NULL,
  cardio_activity text,
  cardio_target jsonb,
  duration_seconds integer,
  distance_meters double precision,
  gps_track jsonb,
  splits jsonb NOT NULL,
  note text,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, plan_day_id) REFERENCES workout_plan_days DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON workout_sessions (user_id, version);
CREATE INDEX ON workout_sessions (user_id, local_date);
CREATE INDEX ON workout_sessions (user_id, plan_day_id);

CREATE TABLE set_logs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  session_id uuid NOT NULL,
  exercise_id text NOT NULL,
  set_index integer NOT NULL,
  reps integer NOT NULL CHECK (reps BETWEEN 0 AND 100),
  weight_kg double precision NOT NULL CHECK (weight_kg BETWEEN 0 AND 500),
  rpe double precision CHECK (rpe BETWEEN 1 AND 10),
  done boolean NOT NULL,
  is_warm_up boolean NOT NULL,
  duration_seconds integer,
  distance_meters double precision,
  logged_at timestamptz NOT NULL,
  local_date date NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, session_id) REFERENCES workout_sessions DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON set_logs (user_id, version);
CREATE INDEX ON set_logs (user_id, local_date);
CREATE INDEX ON set_logs (user_id, session_id);
