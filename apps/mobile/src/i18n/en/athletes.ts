export const athletes = {} as const;
