import { splitAnchor } from '@kardhara/core/citations/paths.ts'
import cgstActTopics from './topics/cgst-act.json' with { type: 'json' }
import cgstRuleTopics from './topics/cgst-rules.json' with { type: 'json' }
import documentTopics from './topics/documents.json' with { type: 'json' }
import faqTopics from './topics/faqs.json' with { type: 'json' }
import foodTopics from './topics/goods-01-24.json' with { type: 'json' }
import materialTopics from './topics/goods-25-49.json' with { type: 'json' }
import textileAndMetalTopics from './topics/goods-50-83.json' with { type: 'json' }
import equipmentTopics from './topics/goods-84-98.json' with { type: 'json' }
import otherActTopics from './topics/other-acts.json' with { type: 'json' }
import serviceTopics from './topics/services.json' with { type: 'json' }

/** What people call a provision, code or document. Topics are searched and never shown. */
export interface Topic {
  path: string
  /** The clause that the phrases describe, or null for the whole resource. */
  anchor: string | null
  phrases: Array<string>
}

/** Parent path, then the last path segment with an optional anchor, then phrases joined by "; ". */
type TopicFile = Record<string, Record<string, string>>

const TOPIC_FILES: ReadonlyArray<TopicFile> = [
  cgstActTopics,
  otherActTopics,
  cgstRuleTopics,
  foodTopics,
  materialTopics,
  textileAndMetalTopics,
  equipmentTopics,
  serviceTopics,
  documentTopics,
  faqTopics,
]

export const TOPICS: ReadonlyArray<Topic> = TOPIC_FILES.flatMap((file) =>
  Object.entries(file),
).flatMap(([parentPath, phrasesBySegment]) =>
  Object.entries(phrasesBySegment).map(([segment, phrases]) => ({
    ...splitAnchor(`${parentPath}/${segment}`),
    phrases: phrases.split('; '),
  })),
)

const topicsByPath = new Map<string, Array<Topic>>()
for (const topic of TOPICS) {
  topicsByPath.set(topic.path, [...findTopics(topic.path), topic])
}

/** An FAQ's topics are listed under its number in the book, without the words that follow in its path. */
export function findTopics(path: string): Array<Topic> {
  const faqPath = /^\/faqs\/[^/]+\/\d+(?:-\d+)?/.exec(path)?.[0]
  return topicsByPath.get(faqPath ?? path) ?? []
}
