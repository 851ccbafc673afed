import type { DisplayStatus } from '@kardhara/core/library/resource.ts'

export const STATUS_TONES = {
  draft: 'neutral',
  dated: 'neutral',
  unverified: 'neutral',
  in_force: 'success',
  amended: 'warning',
  not_in_force: 'warning',
  modified: 'warning',
  remanded: 'warning',
  superseded: 'danger',
  withdrawn: 'danger',
  omitted: 'danger',
  ended: 'danger',
  reversed: 'danger',
} as const satisfies Record<DisplayStatus, string>
