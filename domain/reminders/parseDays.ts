/** "28", "２８" or "28 天"; null unless it is a whole number in the range. */
export function parseDays(typed: string, range: {min: number; max: number}) {
  const match = /^(\d+) ?(days?|天|日)?$/i.exec(typed.normalize('NFKC').trim());
  const days = Number(match?.[1]);
  return days >= range.min && days <= range.max ? days : null;
}
