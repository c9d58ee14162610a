export const water = {} as const;
