export const deadlinesStrings = {} as const
