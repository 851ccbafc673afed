import { isContentToken } from '@kardhara/core/search/text-analysis.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'

export interface QuotedPhrase {
  stems: Array<string>
  /** A regular expression, valid in JavaScript and PostgreSQL, for the phrase's words in order, whatever punctuation is between them. */
  pattern: string
}

/** Phone keyboards type curly quotation marks, so both kinds count. */
export function findQuotedPhrases(query: string): Array<QuotedPhrase> {
  return (query.match(/["“”][^"“”]+["“”]/g) ?? []).flatMap((phrase) => {
    const stems = tokenizeText(phrase)
      .filter(isContentToken)
      .map(({ stem }) => stem)
    const words = phrase.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
    return stems.length > 0
      ? {
          stems,
          pattern: String.raw`(?<!\w)${words.join(String.raw`\W+`)}(?!\w)`,
        }
      : []
  })
}
