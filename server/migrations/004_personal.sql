-- Up Migration

CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  weight_kg double precision,
  -- Null while the goal follows the weight.
  goal_ml integer,
  is_self boolean NOT NULL DEFAULT false,
  added_order bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (owner_id, id)
);
CREATE UNIQUE INDEX one_self_member ON members (owner_id) WHERE is_self;

CREATE TABLE water_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  ml integer NOT NULL,
  logged_at timestamptz NOT NULL
);
CREATE INDEX ON water_entries (member_id, logged_at);

-- An undo can overtake its entry, and a phone can send an entry again after another undid it.
CREATE TABLE deleted_water_entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- A running total, so that the limit is checked without counting years of entries.
ALTER TABLE users ADD water_entries_logged integer NOT NULL DEFAULT 0;

CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  facility_id text NOT NULL REFERENCES facilities,
  -- Null unless pinned.
  pin_order integer,
  added_at timestamptz NOT NULL DEFAULT now(),
  added_order bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (user_id, facility_id)
);
CREATE INDEX ON favourites (facility_id);

ALTER TABLE slots ADD UNIQUE (id, facility_id);

CREATE TABLE appointments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The owner's own visits name the self member. Both are null once the patient is deleted.
  user_id uuid,
  member_id uuid,
  facility_id text NOT NULL,
  slot_id uuid NOT NULL,
  ticket_no integer CHECK (ticket_no >= 0),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'confirmed', 'rejected', 'cancelled', 'done')),
  created_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (user_id, member_id) REFERENCES members (owner_id, id) MATCH FULL ON DELETE SET NULL,
  FOREIGN KEY (slot_id, facility_id) REFERENCES slots (id, facility_id)
);
-- With the id, so that finding one of an account's records never reads the rest.
CREATE INDEX ON appointments (user_id, id);
CREATE INDEX ON appointments (slot_id, facility_id);
CREATE INDEX ON appointments (facility_id, created_at) WHERE status = 'pending';
CREATE UNIQUE INDEX one_active_booking ON appointments (slot_id, member_id)
  WHERE status IN ('pending', 'confirmed');

CREATE TABLE reminders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('prescription', 'appointment', 'other')),
  facility_id text REFERENCES facilities,
  appointment_id uuid REFERENCES appointments ON DELETE SET NULL,
  title text NOT NULL,
  fire_at timestamptz NOT NULL,
  repeat_days integer NOT NULL DEFAULT 0,
  wall_clock text,
  note text NOT NULL DEFAULT '',
  active boolean NOT NULL DEFAULT true
);
CREATE INDEX ON reminders (user_id, id);
CREATE INDEX ON reminders (facility_id);
CREATE INDEX ON reminders (appointment_id);

CREATE TABLE feedback (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for a guest.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('missingClinic', 'suggestion')),
  facility_name text,
  region_code text REFERENCES regions,
  message text NOT NULL,
  -- The same for a request and its retries.
  fingerprint bytea UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON feedback (user_id);
CREATE INDEX ON feedback (region_code);
CREATE INDEX ON feedback (created_at);
