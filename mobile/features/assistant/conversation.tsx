import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { ListRow, RowGroup } from '@/components/data/list-row.tsx'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { ExchangeView, UnansweredQuestion } from './exchange-view.tsx'
import type { Assistant } from '@kardhara/client/assistant/use-assistant.ts'
import type {
  LayoutChangeEvent,
  ScrollView as NativeScrollView,
} from 'react-native'

function Introduction({ examples, askQuestion }: Assistant) {
  const { t } = useTranslation('assistant')
  return (
    <View className="gap-4">
      <EmptyState
        icon={MessageSquareQuote}
        title={t('empty.title')}
        message={t('empty.body')}
      />
      {examples.length > 0 && (
        <RowGroup>
          {examples.map((example) => (
            <ListRow
              key={example}
              role="button"
              title={example}
              onPress={() => askQuestion(example)}
            />
          ))}
        </RowGroup>
      )}
    </View>
  )
}

export function Conversation({ assistant }: { assistant: Assistant }) {
  const { state, unanswered } = assistant
  const scrollView = useRef<NativeScrollView>(null)

  // An answer is read from its top, so the list scrolls to the newest question and not to its own end.
  function revealQuestion({ nativeEvent }: LayoutChangeEvent) {
    scrollView.current?.scrollTo({ y: nativeEvent.layout.y })
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="px-4 pb-4"
    >
      <ScreenStateView
        state={state}
        placeholderClassName="pt-3"
        empty={!unanswered && <Introduction {...assistant} />}
      >
        {(exchanges) =>
          exchanges.map((exchange) => (
            <View
              key={exchange.id}
              className="pt-3"
              onLayout={
                exchange === exchanges.at(-1) ? revealQuestion : undefined
              }
            >
              <ExchangeView exchange={exchange} />
            </View>
          ))
        }
      </ScreenStateView>
      {unanswered && (
        <View className="pt-3" onLayout={revealQuestion}>
          <UnansweredQuestion {...unanswered} />
        </View>
      )}
    </ScrollView>
  )
}
