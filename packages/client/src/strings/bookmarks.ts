export const bookmarksStrings = {} as const
