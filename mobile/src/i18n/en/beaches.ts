export const beaches = {} as const;
