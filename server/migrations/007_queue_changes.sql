-- Up Migration

-- Lets a server ask for the queues that its last snapshot could not see, as with facility_changes.
ALTER TABLE queue_status ADD changed_in xid8 NOT NULL DEFAULT pg_current_xact_id();

CREATE FUNCTION note_queue_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.changed_in = pg_current_xact_id();
  RETURN NEW;
END $$;

CREATE TRIGGER note_change BEFORE UPDATE ON queue_status
FOR EACH ROW EXECUTE FUNCTION note_queue_change();
