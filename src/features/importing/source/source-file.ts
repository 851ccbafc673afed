/** Coordinates are PDF points from the top left corner of the page. */
export interface TextItem {
  text: string
  x: number
  /** The baseline. */
  y: number
  width: number
  fontSize: number
  fontName: string
}

/** A drawn horizontal or vertical line. */
export interface Ruling {
  x1: number
  y1: number
  x2: number
  y2: number
}

export interface PdfPage {
  width: number
  height: number
  items: Array<TextItem>
  rulings: Array<Ruling>
  /** True when `items` came from OCR. */
  isMachineRead: boolean
}

export interface Worksheet {
  name: string
  rows: Array<Array<string | number | boolean | Date | null>>
}

/** A file's content, decoded but not yet interpreted. It carries no file name. */
export type SourceFile =
  | { format: 'text'; text: string }
  | { format: 'pdf'; pages: Array<PdfPage> }
  | { format: 'workbook'; worksheets: Array<Worksheet> }
