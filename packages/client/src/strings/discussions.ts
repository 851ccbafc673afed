export const discussionsStrings = {} as const
