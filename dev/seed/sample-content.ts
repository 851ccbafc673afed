import { parseBody } from '@kardhara/core/library/parse-body.ts'
import type { ResourceContent } from '@kardhara/core/library/resource-content.ts'

export type SampleFields = Partial<ResourceContent> &
  Pick<ResourceContent, 'path' | 'type' | 'title'> & {
    paragraphs: Array<string>
  }

export function buildSample({
  paragraphs,
  ...fields
}: SampleFields): ResourceContent {
  return {
    number: null,
    issuedOn: null,
    issuer: null,
    links: [],
    amendmentNotes: [],
    blocks: parseBody(paragraphs.join('\n\n'), fields.type),
    ...fields,
  }
}
