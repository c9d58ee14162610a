-- Up Migration

CREATE TABLE regions (
  code text PRIMARY KEY,
  live boolean NOT NULL DEFAULT false
);

INSERT INTO regions (code)
SELECT unnest(ARRAY[
  'TPE', 'NWT', 'TAO', 'TXG', 'TNN', 'KHH', 'KEE', 'HSZ', 'CYI', 'HSQ', 'MIA',
  'CHA', 'NAN', 'YUN', 'CYQ', 'PIF', 'ILA', 'HUA', 'TTT', 'PEN', 'KIN', 'LIE'
]);

CREATE TABLE facilities (
  id text PRIMARY KEY,

  -- Written by the importer.
  type text NOT NULL CHECK (type IN ('clinic', 'pharmacy', 'hospital')),
  name text NOT NULL,
  display_name text NOT NULL,
  name_en text NOT NULL,
  specialties text[] NOT NULL DEFAULT '{}',
  region_code text NOT NULL REFERENCES regions,
  district text,
  street text,
  address text NOT NULL,
  phone text,
  phone_extension text,
  lat double precision,
  lng double precision,
  usual_week integer,
  usual_week_note text,
  usual_week_date date,
  hospital_level text CHECK (hospital_level IN ('medicalCentre', 'regional', 'district')),
  has_emergency_room boolean NOT NULL DEFAULT false,
  psychiatric boolean NOT NULL DEFAULT false,
  step_free boolean NOT NULL DEFAULT false,
  registration_fee integer,
  website text,
  closed boolean NOT NULL DEFAULT false,
  source text NOT NULL DEFAULT 'nhi',
  source_date date,
  updated_at timestamptz NOT NULL DEFAULT now(),

  -- Written by the staff edition.
  listed boolean NOT NULL DEFAULT false,
  verified boolean NOT NULL DEFAULT false,
  booking_enabled boolean NOT NULL DEFAULT false,
  hours jsonb NOT NULL DEFAULT '[]',

  CHECK ((lat IS NULL) = (lng IS NULL))
);

CREATE TABLE queue_status (
  facility_id text PRIMARY KEY REFERENCES facilities,
  session text NOT NULL CHECK (session IN ('morning', 'afternoon', 'evening')),
  now_serving integer NOT NULL DEFAULT 0 CHECK (now_serving >= 0),
  open boolean NOT NULL DEFAULT true,
  updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  facility_id text NOT NULL REFERENCES facilities,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  capacity integer NOT NULL,
  booked integer NOT NULL DEFAULT 0,
  CHECK (ends_at > starts_at),
  CONSTRAINT slot_within_capacity CHECK (booked BETWEEN 0 AND capacity)
);
CREATE INDEX ON slots (facility_id, starts_at);

CREATE TABLE news_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  facility_id text NOT NULL REFERENCES facilities,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 120),
  pinned boolean NOT NULL DEFAULT false,
  published_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON news_items (facility_id, published_at);

-- Only these places show a queue, slots or news; every query for those joins this view.
CREATE VIEW online_facilities AS
SELECT id, region_code, booking_enabled
FROM facilities
-- As an array the regions are read once; joined, they would be read again for every row.
WHERE listed AND NOT closed AND region_code = ANY (ARRAY(SELECT code FROM regions WHERE live));
