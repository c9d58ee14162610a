-- Up Migration

-- The API and the staff edition both write appointments, so these rules live here.

CREATE FUNCTION count_booked_places() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  held uuid := CASE WHEN OLD.status NOT IN ('cancelled', 'rejected') THEN OLD.slot_id END;
  holds uuid := CASE WHEN NEW.status NOT IN ('cancelled', 'rejected') THEN NEW.slot_id END;
BEGIN
  IF held IS DISTINCT FROM holds THEN
    UPDATE slots SET booked = booked - 1 WHERE id = held;
    -- The slot_within_capacity constraint refuses one too many.
    UPDATE slots SET booked = booked + 1 WHERE id = holds;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER count_added_or_deleted
AFTER INSERT OR DELETE ON appointments
FOR EACH ROW EXECUTE FUNCTION count_booked_places();

-- BEFORE, so that it takes the slot ahead of the one_active_booking index, as a new booking does.
-- Triggers fire in order of name, and this one must follow cancelled_is_final.
CREATE TRIGGER count_changed
BEFORE UPDATE OF status, slot_id ON appointments
FOR EACH ROW EXECUTE FUNCTION count_booked_places();

-- Skipping the row, where an error would undo the statement, lets the rest of a batch be confirmed.
CREATE FUNCTION skip_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RETURN NULL;
END $$;

CREATE TRIGGER cancelled_is_final
BEFORE UPDATE OF status, ticket_no ON appointments
FOR EACH ROW WHEN (OLD.status = 'cancelled') EXECUTE FUNCTION skip_row();

CREATE FUNCTION turn_reminders_off() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE reminders SET active = false WHERE appointment_id = OLD.id AND active;
  RETURN OLD;
END $$;

CREATE TRIGGER silence_when_called_off
AFTER UPDATE OF status ON appointments
FOR EACH ROW WHEN (NEW.status IN ('cancelled', 'rejected'))
EXECUTE FUNCTION turn_reminders_off();

CREATE TRIGGER silence_when_deleted
BEFORE DELETE ON appointments
FOR EACH ROW EXECUTE FUNCTION turn_reminders_off();

-- These run with their owner's rights, so nobody else may attach them to a table.
REVOKE EXECUTE ON FUNCTION count_booked_places, turn_reminders_off FROM PUBLIC;

-- Locks bookings and their slots, all or none. Staff take the same rows in any order,
-- so waiting for one while holding another could deadlock.
CREATE FUNCTION lock_bookings(ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  LOOP
    BEGIN
      PERFORM FROM appointments JOIN slots ON slots.id = appointments.slot_id
      WHERE appointments.id = ANY (ids)
      FOR UPDATE OF appointments NOWAIT FOR NO KEY UPDATE OF slots NOWAIT;
      RETURN;
    EXCEPTION WHEN lock_not_available THEN
      PERFORM pg_sleep(0.01);
    END;
  END LOOP;
END $$;
