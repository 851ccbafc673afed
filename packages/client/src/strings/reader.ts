export const readerStrings = {} as const
