export function resolveFollowUp(
  question: string,
  _previousQuestion?: string,
): string {
  return question
}
