export const legalStrings = {} as const
