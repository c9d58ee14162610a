const DOOR = /^(?:(\d+)巷)?(?:(\d+)弄)?(\d+(?:[之-]\d+)?)[\d之、.,-]*號(?!之)/;

/** What an English address puts before the street: "No. 7-5, Ln. 89". Null when the Chinese takes any other form. */
export function doorInEnglish(address: string, street: string | null) {
  const afterStreet = street && address.split(street).at(-1);
  const [, lane, alley, number] = DOOR.exec(afterStreet ?? '') ?? [];
  if (!number) {
    return null;
  }
  return [
    `No.\u00a0${number.replace('之', '-')}`,
    alley && `Aly.\u00a0${alley}`,
    lane && `Ln.\u00a0${lane}`,
  ]
    .filter(Boolean)
    .join(', ');
}
