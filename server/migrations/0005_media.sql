CREATE TABLE media (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  media_type text NOT NULL,
  extension text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- The media subdirectories of deleted accounts. A row stays until its directory is removed.
CREATE TABLE media_deletion_jobs (
  directory_name uuid PRIMARY KEY
);
