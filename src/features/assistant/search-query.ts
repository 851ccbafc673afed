/** Words that shape a question and say nothing of its subject. */
const FRAMING_WORDS =
  /\bhow (?:long|many|much|soon|early|often|quickly)\b|\b(?:tell me|explain|summari[sz]e|says?|now(?:adays)?|currently|today|yesterday|actually|exactly|(?:under|in) gst|these days|the law|even|really|already|ever)\b/gi
const HINDI_WORDS =
  /\b(?:k[aeio]|kis|kitn[aei]|kya|kab|kaise|tak|hain?|hot[aei]|karn[aei]|padt[aei]|lagt[aei]|mein|liye|par|upar|chahiye|(?<=kitne )din)\b/gi

export function isRomanisedHindi(question: string): boolean {
  return (question.match(HINDI_WORDS) ?? []).length >= 2
}

export function buildSearchQuery(question: string): string {
  const query = question.replace(FRAMING_WORDS, ' ')
  return isRomanisedHindi(question) ? query.replace(HINDI_WORDS, ' ') : query
}
