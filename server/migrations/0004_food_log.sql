CREATE TABLE food_items (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  source text NOT NULL CHECK (source IN ('barcode', 'custom')),
  name text NOT NULL,
  brand text,
  barcode text,
  kcal_per_100g double precision NOT NULL CHECK (kcal_per_100g >= 0),
  protein_per_100g double precision NOT NULL,
  carb_per_100g double precision NOT NULL,
  fat_per_100g double precision NOT NULL,
  portions jsonb NOT NULL,
  allergens text[],
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON food_items (user_id, version);

CREATE TABLE food_entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  food_item_id text,
  name text NOT NULL,
  grams double precision CHECK (grams BETWEEN 1 AND 5000),
  portion jsonb,
  kcal double precision NOT NULL CHECK (kcal >= 0),
  protein_g double precision,
  carb_g double precision,
  fat_g double precision,
  is_estimate boolean NOT NULL,
  meal text NOT NULL CHECK (meal IN ('breakfast', 'lunch', 'dinner', 'snack')),
  method text NOT NULL,
  logged_at timestamptz NOT NULL,
  local_date date NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON food_entries (user_id, version);
CREATE INDEX ON food_entries (user_id, local_date);

CREATE TABLE saved_meals (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  name text NOT NULL,
  items jsonb NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON saved_meals (user_id, version);
