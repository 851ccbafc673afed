export const listsStrings = {} as const
