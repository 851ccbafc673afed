export const aboutStrings = {} as const
