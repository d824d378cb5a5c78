export const mat = {} as const;
