export const editorialStrings = {} as const
