/** Skipped inside glossary phrases, so that "close my business" matches "close business". */
export const DETERMINERS: ReadonlySet<string> = new Set(
  'a an the my our his her their your its any such said'.split(' '),
)

export const STOP_WORDS: ReadonlySet<string> = new Set([
  ...DETERMINERS,
  ...`about also am and are as at be been being both but by can could did do does
  doing done etc for from get gets getting got had has have having he here hereby
  him how i if ii iii in into is it iv just may me might must namely of on or
  please shall she should so some still than that them then there thereof therein
  thereon thereto thereunder these they this those to up upon us very vide viz vs
  want wants was we were what when where whether which while who whom whose why
  will with would you`.split(/\s+/),
])
