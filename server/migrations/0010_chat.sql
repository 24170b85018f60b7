CREATE TABLE chat_messages (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  role text NOT NULL CHECK (role IN ('user', 'coach')),
  kind text NOT NULL CHECK (kind IN ('chat', 'safety', 'morning', 'check_in')),
  text text NOT NULL,
  image_url text,
  media_ids uuid[] NOT NULL,
  cards jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  local_date date NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON chat_messages (user_id, version);
CREATE INDEX ON chat_messages (user_id, local_date);

CREATE TABLE proposals (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  message_id uuid NOT NULL,
  action text NOT NULL
    CHECK (action IN ('set_targets', 'edit_workout', 'log_food', 'log_metric', 'log_workout', 'add_intake')),
  payload jsonb NOT NULL,
  preview jsonb NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'expired')),
  created_at timestamptz NOT NULL,
  local_date date NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, message_id) REFERENCES chat_messages DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON proposals (user_id, version);
CREATE INDEX ON proposals (user_id, local_date);
CREATE INDEX ON proposals (user_id, message_id);
