export function buildDiscussionPath(discussionId: string): string {
  return `/discussions/${discussionId}`
}

export function buildNewDiscussionPath(resourceId?: string): string {
  return resourceId
    ? `/discussions/new?resource=${resourceId}`
    : '/discussions/new'
}
