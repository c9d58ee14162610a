-- Up Migration

-- The last transaction to touch each facility. A server asks for the ones that its last
-- snapshot could not see; a counter or a time would miss a commit that lands late.
CREATE TABLE facility_changes (
  id text PRIMARY KEY,
  changed_in xid8 NOT NULL
);
CREATE INDEX ON facility_changes (changed_in);

-- Runs as its owner, so the staff edition's role needs no right to this table.
CREATE FUNCTION note_facility_changes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO facility_changes
  SELECT id, pg_current_xact_id() FROM changed
  ON CONFLICT (id) DO UPDATE SET changed_in = excluded.changed_in;
  RETURN NULL;
END
$$;
REVOKE EXECUTE ON FUNCTION note_facility_changes FROM PUBLIC;

CREATE TRIGGER note_inserts AFTER INSERT ON facilities
REFERENCING NEW TABLE AS changed EXECUTE FUNCTION note_facility_changes();

CREATE TRIGGER note_updates AFTER UPDATE ON facilities
REFERENCING NEW TABLE AS changed EXECUTE FUNCTION note_facility_changes();

CREATE TRIGGER note_deletes AFTER DELETE ON facilities
REFERENCING OLD TABLE AS changed EXECUTE FUNCTION note_facility_changes();
