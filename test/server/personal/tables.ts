/** Every table and view, including any added later. */
export async function allTables(db) {
  const {rows} = await db.query(
    `SELECT table_name FROM information_schema.tables WHERE table_schema = 'public'`,
  );
  return rows.map(row => row.table_name).sort();
}
