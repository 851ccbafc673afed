export const alertsStrings = {} as const
