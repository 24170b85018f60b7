CREATE TABLE recipes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  name text NOT NULL,
  source_url text,
  servings integer NOT NULL CHECK (servings > 0),
  ingredients jsonb NOT NULL,
  steps text[] NOT NULL,
  cooked_weight_g double precision CHECK (cooked_weight_g > 0),
  stated_nutrients jsonb,
  meals text[] NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON recipes (user_id, version);

CREATE TABLE meal_plan_entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  date date NOT NULL,
  meal text NOT NULL CHECK (meal IN ('breakfast', 'lunch', 'dinner', 'snack')),
  recipe_id text,
  food_item_id text,
  servings double precision NOT NULL CHECK (servings > 0),
  serving jsonb,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON meal_plan_entries (user_id, version);
CREATE INDEX ON meal_plan_entries (user_id, date);

CREATE TABLE grocery_items (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  date date NOT NULL,
  name text NOT NULL,
  qty text NOT NULL,
  checked boolean NOT NULL,
  is_from_plan boolean NOT NULL,
  checked_grams double precision CHECK (checked_grams >= 0),
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON grocery_items (user_id, version);
CREATE INDEX ON grocery_items (user_id, date);
