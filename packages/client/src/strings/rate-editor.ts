export const rateEditorStrings = {} as const
