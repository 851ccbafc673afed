import { router } from 'expo-router'

const TAB_PATH_PATTERN = /^\/(?:search|assistant|bookmarks|more)?(?:[?#]|$)/

/** Opens an address such as "/acts/cgst/16#2-aa". The screen reads the anchor as the `#` parameter. */
export function openPath(path: string): void {
  if (TAB_PATH_PATTERN.test(path)) {
    // Pushing a tab from a stacked screen would mount a second tab bar.
    if (router.canDismiss()) router.dismissAll()
    router.navigate(path)
  } else {
    router.push(path)
  }
}

/** Goes back, or to Home when a link opened this screen directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
