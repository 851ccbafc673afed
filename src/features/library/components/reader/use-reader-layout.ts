import { useMediaQuery } from '#/components/ui/use-media-query.ts'

/** Mirrors the `rail` and `outline` breakpoints of the stylesheet, so that hidden columns fetch nothing. */
export function useReaderLayout() {
  return {
    hasRail: useMediaQuery('(min-width: 68.75rem)'),
    hasOutline: useMediaQuery('(min-width: 85rem)'),
  }
}
