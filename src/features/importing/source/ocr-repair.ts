const MISREAD_ORDINAL =
  /(?<=\b\d{1,2})[™%"”'*°®]{1,2}(?= ?(?:day |[Mm]eeting|(?:of )?(?:Jan|Feb|March|Apr|May,|Ju[nl]|Aug|Sep|Oct|Nov|Dec)))/g

/** OCR reads the raised "th" of an ordinal as a symbol. Removes that symbol and keeps every space. */
export function repairOrdinals(text: string): string {
  return text.replace(MISREAD_ORDINAL, '')
}
