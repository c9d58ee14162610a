-- Up Migration

-- The staff edition writes plain SQL, so what the API could not show is refused here.

-- PostgreSQL also takes 'infinity' and six-digit years, which no phone can read.
CREATE FUNCTION is_readable_time(timestamptz) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN $1 BETWEEN '1970-01-01Z' AND '9999-12-31Z';

ALTER TABLE queue_status
  ADD CONSTRAINT updated_at_in_range CHECK (is_readable_time(updated_at));
ALTER TABLE news_items
  ADD CONSTRAINT published_at_in_range CHECK (is_readable_time(published_at));
ALTER TABLE slots
  ADD CONSTRAINT starts_at_in_range CHECK (is_readable_time(starts_at)),
  ADD CONSTRAINT ends_at_in_range CHECK (is_readable_time(ends_at));

-- HH:MM from spellings such as 9:00, 0900, 09:00:00 and ０９：００; otherwise null.
CREATE FUNCTION tidy_clock(spelling text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN (
  SELECT clock
  FROM regexp_match(normalize(spelling, NFKC), '^\s*(\d\d:?|\d:)(\d\d)(?::00)?\s*$') AS parts,
    concat(lpad(rtrim(parts[1], ':'), 2, '0'), ':', parts[2]) AS clock
  WHERE clock ~ '^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$'
);

CREATE FUNCTION tidy_hours() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
DECLARE
  refusal text := 'hours must be a list like [{"day": 1, "open": "09:00", "close": "12:00"}], '
    'with days from 0 (Sunday) to 6; facility %s has %s';
  given jsonb;
  period jsonb;
  week jsonb := '[]';
BEGIN
  IF jsonb_typeof(NEW.hours) <> 'array' THEN
    RAISE check_violation USING MESSAGE = format(refusal, NEW.id, NEW.hours);
  END IF;
  FOR given IN SELECT jsonb_array_elements(NEW.hours) LOOP
    period := jsonb_build_object(
      'day', substring(given ->> 'day' FROM '^([0-6])(?:\.0+)?$')::integer,
      'open', tidy_clock(given ->> 'open'),
      'close', tidy_clock(given ->> 'close'));
    IF period <> jsonb_strip_nulls(period) THEN
      RAISE check_violation USING MESSAGE = format(refusal, NEW.id, given);
    END IF;
    week := week || period;
  END LOOP;
  NEW.hours := week;
  RETURN NEW;
END $$;

CREATE TRIGGER tidy_hours
BEFORE INSERT OR UPDATE OF hours ON facilities
FOR EACH ROW WHEN (NEW.hours <> '[]') EXECUTE FUNCTION tidy_hours();

-- Its patients would not be told, and their phones would still ring for the old time.
CREATE FUNCTION refuse_moving_slot() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING CONSTRAINT = TG_NAME, MESSAGE = format(
    'slot %s has bookings, so its time cannot change; reject them first', OLD.id);
END $$;

CREATE TRIGGER booked_slot_keeps_its_time
BEFORE UPDATE OF starts_at, ends_at ON slots
FOR EACH ROW WHEN (OLD.booked > 0 AND (OLD.starts_at, OLD.ends_at) <> (NEW.starts_at, NEW.ends_at))
EXECUTE FUNCTION refuse_moving_slot();
