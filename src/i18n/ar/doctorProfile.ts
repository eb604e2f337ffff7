export const doctorProfile = {} as const;
