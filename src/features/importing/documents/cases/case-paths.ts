import { createSlug } from '@kardhara/core/format/slug.ts'

const PARTY_SLUG_WORD_COUNT = 5
const COMPANY_WORDS = /\b(?:m\/s|the|private|pvt|limited|ltd|ors|anr)\b/gi

/** Keeps only the figures, because an appeal and the decision below spell the letters differently. */
export function createNumberSlug(caseNumber: string): string {
  return (caseNumber.match(/\d+/g) ?? []).map(Number).join('-')
}

export function createPartySlug(party: string): string {
  return createSlug(party.replace(COMPANY_WORDS, ''), PARTY_SLUG_WORD_COUNT)
}
