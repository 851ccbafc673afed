import {
  formatCorrigendumNumber,
  formatIdentity,
  parseNotificationPath,
} from '#/features/importing/documents/document-paths.ts'
import { LEVY_SECTION } from './outside-gst.ts'
import type { NotificationReference } from '@kardhara/core/rates/rate-replies.ts'

export function isCorrigendumPath(path: string): boolean {
  return path.includes('/corrigendum')
}

/** The label comes from the path alone, so naming a draft reveals none of its content. */
export function createReference(path: string): NotificationReference {
  if (path === LEVY_SECTION.path) return LEVY_SECTION
  const identity = parseNotificationPath(path)
  const number = identity ? formatIdentity(identity) : path
  return {
    path,
    label: isCorrigendumPath(path) ? formatCorrigendumNumber(number) : number,
  }
}
