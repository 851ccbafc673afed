import { saveReading } from '#/features/importing/import-service.ts'
import type { ImportedResource } from '#/features/importing/imported-resource.ts'
import type { LibraryDependencies } from '#/features/library/resource-write-service.ts'

/** Imports `resources` as if they had been read from one file. Equal resources give the same file. */
export function importAsFile(
  dependencies: LibraryDependencies,
  resources: Array<ImportedResource>,
  { publish = true } = {},
) {
  const file = {
    name: 'source.txt',
    bytes: Buffer.from(JSON.stringify(resources)),
  }
  return saveReading(
    dependencies,
    file,
    {
      outcome: 'read',
      mediaType: 'text/plain',
      resources,
      rateInstruments: [],
    },
    { publish },
  )
}

/** Imitates the layout of a circular saved as text. */
export function buildCircularText(number: number): string {
  return [
    `Circular No. ${number}/01/2026-GST`,
    'Government of India',
    'Central Board of Indirect Taxes and Customs',
    'New Delhi, dated the 5th March, 2026',
    'Subject: Clarification on the storage of paper invoices - reg.',
    'Traders have asked how long paper invoices are to be kept. They are to be kept for the same period as the other records of the business.',
  ].join('\n\n')
}
