CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- The shared food table. A member's own foods are in food_items.
CREATE TABLE foods (
  id text COLLATE "C" PRIMARY KEY,
  origin text NOT NULL CHECK (origin IN ('bundled', 'food_data_central', 'open_food_facts')),
  name text NOT NULL,
  brand text,
  -- A GTIN-14. It determines the id, so the primary key serves barcode lookups.
  barcode text CHECK (id = 'gtin-' || barcode),
  kcal_per_100g double precision NOT NULL CHECK (kcal_per_100g BETWEEN 0 AND 902),
  protein_per_100g double precision NOT NULL CHECK (protein_per_100g BETWEEN 0 AND 100),
  carb_per_100g double precision NOT NULL CHECK (carb_per_100g BETWEEN 0 AND 100),
  fat_per_100g double precision NOT NULL CHECK (fat_per_100g BETWEEN 0 AND 100),
  portions jsonb NOT NULL,
  allergens jsonb,
  diet text,
  -- Bundled foods, which are searched in memory. Common foods are those with a rank.
  aliases jsonb,
  rank smallint,
  aisle text CHECK ((aisle IS NULL) = (rank IS NULL)),
  -- Imported foods, which are searched through the indexes below.
  search_vector tsvector,
  scan_count integer NOT NULL
);

CREATE INDEX foods_bundled_index ON foods (id) WHERE origin = 'bundled';
CREATE INDEX foods_search_index ON foods USING gin (search_vector);
CREATE INDEX foods_popular_search_index ON foods USING gin (search_vector) WHERE scan_count >= 5;

-- The tokens of imported foods, for correcting typos. Each import rebuilds it.
CREATE TABLE food_tokens (
  token text COLLATE "C" PRIMARY KEY,
  food_count integer NOT NULL
);
