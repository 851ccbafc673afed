import type { ResourceSummary } from './resource.ts'

/** Drops every field but those of a list row. */
export function pickSummary(resource: ResourceSummary): ResourceSummary {
  const {
    id,
    path,
    type,
    number,
    title,
    issuedOn,
    issuer,
    status,
    displayStatus,
  } = resource
  return {
    id,
    path,
    type,
    number,
    title,
    issuedOn,
    issuer,
    status,
    displayStatus,
  }
}
