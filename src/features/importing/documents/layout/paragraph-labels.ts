const NUMBER_LABEL = String.raw`\d{1,3}(?:\.\d{1,2}){1,3}\.?(?= [A-Z(“"‘]|[A-Z][a-z]|\()|\d{1,3}[A-Z]?[.)](?!\d)`
const COUNTER = String.raw`(?:[a-z]{1,2}|[ivxl]{1,6}|[A-Z]|[IVX]{1,5})`
const LABEL = new RegExp(
  String.raw`^(?:${NUMBER_LABEL}|[“"‘]?\( ?(?:\d{1,2}[A-Z]?|${COUNTER}) ?\)\.?|${COUNTER}\)|(?:[a-zA-Z]|[ivx]{1,5}|[IVX]{1,5})\.(?= )|•)`,
)

/** Splits "(a) text" or "2.1 Text" into its label and the rest. */
export function splitLabel(text: string): { label?: string; text: string } {
  const label = LABEL.exec(text)?.[0]
  const rest = text.slice(label?.length).trim()
  // "F. No.", "S. No." and a signatory's initials start like a lettered item.
  const isInitial =
    /^[A-Z]\.$/.test(label ?? '') && /^(?:No\b|[A-Z]\.)/.test(rest)
  return label && !isInitial
    ? { label: label.replaceAll(' ', ''), text: rest }
    : { text }
}

function getCounter(label: string): string {
  return label.replace(/[^a-z\d•]/gi, '')
}

/** "(i)" is a letter only where it follows "(h)". */
function getLabelStyle(label: string, lastLetter: string): string {
  const counter = getCounter(label)
  if (!/^[a-z]/i.test(counter)) return counter === '•' ? 'bullet' : 'number'
  const isNextLetter =
    counter.length === 1 &&
    counter.charCodeAt(0) === lastLetter.charCodeAt(0) + 1
  const style =
    /^[ivx][ivxl]*$/i.test(counter) && !isNextLetter ? 'roman' : 'letter'
  return /^[A-Z]/.test(counter) ? `capital ${style}` : style
}

/** Returns a function that gives each label's depth. Call it with labels in text order. */
export function createDepthTracker(): (label: string) => number {
  let openStyles: Array<string> = []
  let lastLetter = ''
  return (label) => {
    if (/^\d[^)]*$/.test(label)) {
      openStyles = []
      return 0
    }
    const style = getLabelStyle(label, lastLetter)
    if (style.endsWith('letter')) lastLetter = getCounter(label)
    const level = openStyles.indexOf(style)
    openStyles =
      level === -1 ? [...openStyles, style] : openStyles.slice(0, level + 1)
    return openStyles.length
  }
}
