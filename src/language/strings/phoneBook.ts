export const phoneBook = {} as const;
