export const assistantStrings = {} as const
