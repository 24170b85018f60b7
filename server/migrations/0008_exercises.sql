CREATE TABLE exercises (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  name text NOT NULL,
  primary_muscle text NOT NULL,
  secondary_muscles text[] NOT NULL,
  equipment text NOT NULL,
  measure text NOT NULL,
  demo_url text,
  custom boolean NOT NULL CHECK (custom),
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON exercises (user_id, version);
