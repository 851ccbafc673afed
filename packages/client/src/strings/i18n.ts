import { createInstance } from 'i18next'
import type { englishCatalog } from './catalog.ts'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof englishCatalog
  }
}

export function createI18n(catalog: Partial<typeof englishCatalog>) {
  const i18n = createInstance()
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en: catalog },
    initAsync: false,
    // React escapes what it renders.
    interpolation: { escapeValue: false },
  })
  return i18n
}
