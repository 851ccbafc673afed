import { TOPICS } from '../library/topics.ts'
import type { Topic } from '../library/topics.ts'
import type { TopicChange } from './alert-inputs.ts'

export function applyTopicChange(
  topics: Array<Topic>,
  change: TopicChange,
): Array<Topic> {
  return TOPICS.filter((topic) =>
    change.topics.includes(topic) ? change.isEnabled : topics.includes(topic),
  )
}
