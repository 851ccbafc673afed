import type { Dependencies } from '#/dependencies.ts'

export function createEvidenceGatherer(_dependencies: Dependencies) {
  return (question: string) => Promise.resolve({ question })
}
