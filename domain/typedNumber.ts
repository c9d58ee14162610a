/** Full-width digits become plain ones, and spaces and a unit at the end go. */
const tidy = (typed: string, unit: RegExp) =>
  typed.normalize('NFKC').trim().toLowerCase().replace(unit, '').trim();

/** "５８", "58.5", "58,5" or "58 公斤"; null when it is no number. */
export function parseWeightKg(typed: string): number | null {
  const number = tidy(typed, /(kg|公斤)$/).replace(/[,。]/, '.');
  return /^\d+(\.\d{0,2})?$/.test(number) ? Number(number) : null;
}

/** "３５０", "1,500" or "350cc"; null when it is no whole number. */
export function parseMl(typed: string): number | null {
  const number = tidy(typed, /(ml|c\.?c\.?|毫升)$/);
  return /^(\d+|\d{1,3}([, ]\d{3})+)$/.test(number)
    ? Number(number.replace(/\D/g, ''))
    : null;
}
