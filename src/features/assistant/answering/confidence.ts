import type { Evidence } from '@kardhara/core/assistant/evidence.ts'
import type { RankedExcerpt } from './excerpt-ranking.ts'
import type { Focus } from './shortening.ts'

/** Laws that the library mentions in passing and does not hold. */
const OTHER_LAW =
  /\b(?:income[- ]tax|itr|capital gains?|advance tax|stamp duty|property tax|professional tax|road tax|(?:customs?|import|excise|anti-dumping) duty|bcd|vat|sales tax|provident fund|e?pf|esic?|gratuity|companies act|roc|sebi|fema|labour (?:law|code)|pan card|passport|visa|trademark)\b/i
const OTHER_COUNTRY =
  /\b(?:in|of) (?:the )?(?:uk|usa?|uae|eu|dubai|singapore|australia|canada|new zealand|malaysia|germany|france|japan|china|saudi arabia|united \w+|europe)\b|\b(?:australian?|canad(?:a|ian)|singapore|new zealand|malaysian?)(?:'s)? gst\b/i
const GST_VOCABULARY =
  /\b(?:[a-z]{0,2}gst[a-z]{0,2}|gstr\w*|itc|input (?:tax|credit)|e-?way|e-?invoic\w*|reverse charge|rcm|composition|hsn|lut|qrmp|isd|aa?ar|scn|sez|(?:place|time|value) of supply|job ?work\w*)\b/i
const CROSS_BORDER =
  /\b(?:export\w*|import\w*|client|customer|supply|parent|subsidiary|branch)\b/i

export const CONFIDENCE = { minScore: 9, minScoreWithGstVocabulary: 8 }

export function isOutsideGst(question: string): boolean {
  return (
    (OTHER_LAW.test(question) && !GST_VOCABULARY.test(question)) ||
    (OTHER_COUNTRY.test(question) && !CROSS_BORDER.test(question))
  )
}

export function isConfident(
  chosen: Array<RankedExcerpt>,
  { expectedKinds }: Focus,
  { question }: Evidence,
): boolean {
  const minScore = GST_VOCABULARY.test(question)
    ? CONFIDENCE.minScoreWithGstVocabulary
    : CONFIDENCE.minScore
  return chosen.some(
    ({ score }) => score + (expectedKinds.length === 0 ? 3 : 0) >= minScore,
  )
}
