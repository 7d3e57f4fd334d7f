export const quotations = {} as const;
