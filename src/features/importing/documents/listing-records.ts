import { z } from 'zod'
import { cleanText } from './layout/text-cleaning.ts'

const recordFields = {
  id: z.number().int().positive(),
  /** Empty where the portal holds only a Hindi file. */
  docFilePath: z.string().nullish(),
}

/** The portal's timestamps carry India's offset, so their first ten characters are the Indian day. */
const daySchema = z
  .string()
  .transform((text) => text.slice(0, 10))
  .pipe(z.iso.date())

const notificationRecordSchema = z
  .object({
    ...recordFields,
    notificationNo: z.string(),
    notificationName: z.string().nullable(),
    notificationCategory: z.string(),
    notificationDt: daySchema,
  })
  .transform((record) => ({
    kind: 'notification' as const,
    id: record.id,
    number: cleanText(record.notificationNo),
    subject: cleanText(record.notificationName ?? ''),
    category: record.notificationCategory,
    issuedOn: record.notificationDt,
    filePath: record.docFilePath || null,
  }))

const circularRecordSchema = z
  .object({
    ...recordFields,
    circularNo: z.string(),
    circularName: z.string().nullable(),
    circularCategory: z.string(),
    circularDt: daySchema,
  })
  .transform((record) => ({
    kind: 'circular' as const,
    id: record.id,
    number: cleanText(record.circularNo),
    subject: cleanText(record.circularName ?? ''),
    category: record.circularCategory,
    issuedOn: record.circularDt,
    filePath: record.docFilePath || null,
  }))

/** CBIC's list of notifications or circulars, as its portal serves it. */
export const listingSchema = z.array(
  z.union([notificationRecordSchema, circularRecordSchema]),
)

export type ListingRecord = z.infer<typeof listingSchema>[number]
