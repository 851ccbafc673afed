import { ScriptOnce } from '@tanstack/react-router'
import { useLayoutEffect } from 'react'
import {
  APPEARANCE_KEY,
  useAppearance,
} from '@kardhara/client/shell/use-appearance.ts'

const RESTORE_SCRIPT = `try{Object.assign(document.documentElement.dataset,JSON.parse(localStorage.getItem('${APPEARANCE_KEY}')))}catch{}`

/** Mirrors the appearance in data attributes of `html`. The inline script does so before the first paint. */
export function AppearanceSync() {
  const { appearance, isLoaded } = useAppearance()

  useLayoutEffect(() => {
    if (isLoaded) Object.assign(document.documentElement.dataset, appearance)
  }, [appearance, isLoaded])

  return <ScriptOnce>{RESTORE_SCRIPT}</ScriptOnce>
}
