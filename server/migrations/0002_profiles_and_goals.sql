CREATE TABLE profiles (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  birth_year integer NOT NULL,
  sex text NOT NULL CHECK (sex IN ('female', 'male', 'other')),
  height_cm double precision NOT NULL CHECK (height_cm > 0),
  units text NOT NULL CHECK (units IN ('metric', 'imperial')),
  tz text NOT NULL,
  disclaimer_accepted_at timestamptz NOT NULL,
  activity_level text NOT NULL,
  experience text NOT NULL,
  equipment text NOT NULL,
  diet text NOT NULL,
  allergies text[] NOT NULL,
  is_pregnant_or_breastfeeding boolean NOT NULL,
  glucose_unit text NOT NULL,
  shares_cycle_data_with_coach boolean NOT NULL,
  morning_message_time text,
  has_dose_reminders boolean NOT NULL,
  shows_intake_names_in_reminders boolean NOT NULL,
  visible_metric_cards text[],
  bar_weight_kg double precision,
  plate_weights_kg double precision[],
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON profiles (user_id, version);

CREATE TABLE goals (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  type text NOT NULL CHECK (type IN ('lose_fat', 'build_muscle', 'recomp', 'strength', 'endurance', 'fitness')),
  statement text NOT NULL,
  target_kcal integer NOT NULL CHECK (target_kcal >= 1200),
  protein_g integer NOT NULL CHECK (protein_g >= 0),
  carb_g integer NOT NULL CHECK (carb_g >= 0),
  fat_g integer NOT NULL CHECK (fat_g >= 0),
  status text NOT NULL CHECK (status IN ('draft', 'active', 'archived')),
  start_date date NOT NULL,
  end_date date NOT NULL,
  previous_targets jsonb NOT NULL,
  strength_days_per_week integer NOT NULL,
  cardio_days_per_week integer NOT NULL,
  cardio_activity text NOT NULL,
  target_weight_kg double precision,
  event_date date,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON goals (user_id, version);

CREATE TABLE chapters (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  goal_id uuid NOT NULL,
  index integer NOT NULL,
  title text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  focus text NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, goal_id) REFERENCES goals DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON chapters (user_id, version);
