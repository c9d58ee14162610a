export const EMERGENCY_NUMBER = '119';

/** Each `number` as it is published; its digits are what is dialled. */
export const HELPLINES = [
  {name: 'emergency', number: EMERGENCY_NUMBER},
  {name: 'diseaseControl', number: '1922'},
  {name: 'mentalHealth', number: '1925'},
  {name: 'longTermCare', number: '1966'},
  {name: 'insurance', number: '02-4128-678'},
] as const;

export type Helpline = (typeof HELPLINES)[number];
