-- Up Migration

-- An account's favourites in the order of their list, so that reading them needs no sort.
CREATE INDEX ON favourites (user_id, pin_order, added_at DESC, added_order DESC)
  INCLUDE (facility_id);
