export const ratesStrings = {} as const
