import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has VoiceOver and TalkBack speak `message` when it changes. Unlike a browser, they do not announce `role="alert"`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
