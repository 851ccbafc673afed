const MAX_TITLE_LENGTH = 180
const MAX_SUBJECT_LENGTH = 90

const ABBREVIATIONS =
  /\b(?:abs|ac|cd|cng|cnc|cpu|crt|dc|ddt|dvd|ecg|gi|hdpe|inn|iso|lcd|ldpe|led|lldpe|lpg|mdf|mri|oled|pcb|ptfe|pvc|tv|usb|uv)\b/g

/** Openings of descriptions that qualify their parent and name nothing themselves. */
const QUALIFIER_OPENING =
  /^(?:others?|of|for|from|in|on|with|without|not|neither|non|containing|weighing|measuring|exceeding|having|incorporating|less|more|fresh|frozen|live|crude|raw|whole|plain|parts|powder|new|woven(?! fabric)|(?!\w*seed\b)\w{2,}ed(?=$|,| or| and| with| in| of| but))\b/i

function getLetters(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\d]/gu, '')
}

function convertToSentenceCase(text: string): string {
  const lowerCaseCount = text.replace(/[^a-z]/g, '').length
  const upperCaseCount = text.replace(/[^A-Z]/g, '').length
  const cased =
    upperCaseCount > lowerCaseCount
      ? text.toLowerCase().replace(ABBREVIATIONS, (word) => word.toUpperCase())
      : text
  return cased.charAt(0).toUpperCase() + cased.slice(1)
}

/** Removes `prefix` from the start of `text`, ignoring case, spacing and punctuation. */
function removeRepeatedPrefix(text: string, prefix: string): string {
  const prefixLetters = getLetters(prefix)
  const letters = [...text.matchAll(/[\p{L}\d]/gu)]
  const opening = letters.slice(0, prefixLetters.length).join('').toLowerCase()
  const restIndex = letters[prefixLetters.length]?.index
  // A short heading such as "Rice" is part of the name in "Rice, parboiled".
  const isRepeated =
    prefix.split(' ').length > 2 &&
    opening === prefixLetters &&
    restIndex !== undefined &&
    /[ :-]/.test(text.charAt(restIndex - 1)) &&
    text.charAt(restIndex - 2) !== ','
  return isRepeated ? text.slice(restIndex) : text
}

/** Returns a code's own words in sentence case, without the ancestors that some rows repeat. */
export function cleanDescription(
  description: string,
  headingDescription = '',
): string {
  const lastSegment = description.slice(description.lastIndexOf('~') + 1)
  const text = removeRepeatedPrefix(lastSegment, headingDescription)
    .replace(/(?<=[a-z])\?(?=[a-z])/gi, '-')
    .replace(/ ?([,;:])(?=[a-z ])/gi, '$1 ')
    .replaceAll('  ', ' ')
    .replace(/^[ :-]+|[ :,;-]{1,4}$|(?<!\.|etc|spp)\.$/gi, '')
  return convertToSentenceCase(text)
}

function truncateAtWord(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text
  const end = Math.max(text.lastIndexOf(' ', maxLength - 1), maxLength / 2)
  return `${text.slice(0, end).replace(/[,;:]$/, '')}…`
}

/**
 * Builds a title that stands alone from `descriptions`, a code's ancestors and then its own.
 * A qualifier ("Other", "Of cotton") or a single word follows the nearest description that names something.
 */
export function buildCodeTitle(descriptions: ReadonlyArray<string>): string {
  const distinct = descriptions.filter(
    (text, index) =>
      text !== '' &&
      getLetters(text) !== getLetters(descriptions[index - 1] ?? ''),
  )
  const subjectIndex = distinct.findLastIndex(
    (text, index) =>
      !QUALIFIER_OPENING.test(text) &&
      (index < distinct.length - 1 || text.includes(' ')),
  )
  const [subject = '', ...qualifiers] = distinct.slice(
    Math.max(subjectIndex, 0),
  )
  const ownQualifier = qualifiers.pop()
  if (ownQualifier === undefined)
    return truncateAtWord(subject, MAX_TITLE_LENGTH)
  return [
    truncateAtWord(subject, MAX_SUBJECT_LENGTH),
    ...qualifiers
      .filter((text) => !/^(?:of )?others?\b/i.test(text))
      .map((text) => truncateAtWord(text, MAX_SUBJECT_LENGTH / 2)),
    truncateAtWord(ownQualifier, MAX_SUBJECT_LENGTH),
  ].join(' — ')
}
