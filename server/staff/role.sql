-- The rights of the staff edition; docs/staff.md explains them. Safe to run again.

DO $$ BEGIN
  CREATE ROLE zhenhao_staff NOLOGIN;
EXCEPTION WHEN duplicate_object THEN
  -- Roles belong to the whole server, so another database may have made it.
  NULL;
END $$;

GRANT USAGE ON SCHEMA public TO zhenhao_staff;

GRANT SELECT, UPDATE (live) ON regions TO zhenhao_staff;

GRANT SELECT, UPDATE (listed, verified, booking_enabled, hours) ON facilities TO zhenhao_staff;

GRANT SELECT, DELETE,
  INSERT (facility_id, session, now_serving, open, updated_at),
  UPDATE (facility_id, session, now_serving, open, updated_at)
ON queue_status TO zhenhao_staff;

GRANT SELECT, DELETE,
  INSERT (facility_id, starts_at, ends_at, capacity),
  UPDATE (facility_id, starts_at, ends_at, capacity)
ON slots TO zhenhao_staff;

GRANT SELECT, DELETE,
  INSERT (facility_id, text, pinned, published_at),
  UPDATE (facility_id, text, pinned, published_at)
ON news_items TO zhenhao_staff;

GRANT SELECT (id, facility_id, slot_id, status, ticket_no, created_at),
  UPDATE (status, ticket_no)
ON appointments TO zhenhao_staff;
