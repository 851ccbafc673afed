import { readDocuments } from '#/features/importing/documents/document-reader.ts'
import type { ImportedResource } from '#/features/importing/imported-resource.ts'

export function readAllFromText(text: string): Array<ImportedResource> {
  return readDocuments({ format: 'text', text })
}

export function readFromText(text: string): ImportedResource {
  const [resource] = readAllFromText(text)
  if (!resource) throw new Error('readDocuments returned no resource.')
  return resource
}

/** Formats the links whose relation matches `relations` as "relation path". */
export function listLinks(
  { links }: ImportedResource,
  relations = /amends|supersedes|rescinds/,
): Array<string> {
  return links
    .filter(({ relation }) => relations.test(relation))
    .map(({ relation, path }) => `${relation} ${path}`)
}
