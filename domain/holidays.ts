// Named holidays and their make-up days, from the government's yearly calendar:
// https://data.gov.tw/dataset/14718
const PUBLIC_HOLIDAYS = new Set([
  '2027-01-01',
  '2027-02-04',
  '2027-02-05',
  '2027-02-06',
  '2027-02-07',
  '2027-02-08',
  '2027-02-09',
  '2027-02-10',
  '2027-02-28',
  '2027-03-01',
  '2027-04-04',
  '2027-04-05',
  '2027-04-06',
  '2027-04-30',
  '2027-05-01',
  '2027-06-09',
  '2027-09-15',
  '2027-09-28',
  '2027-10-10',
  '2027-10-11',
  '2027-10-25',
  '2027-12-24',
  '2027-12-25',
  '2027-12-31',
]);

/** `date` is Taiwan's, as YYYY-MM-DD. */
export const isPublicHoliday = (date: string) => PUBLIC_HOLIDAYS.has(date);
