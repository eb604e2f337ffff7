export const doctors = {} as const;
