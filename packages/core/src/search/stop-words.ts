/** Skipped inside glossary phrases, so that "close my business" matches "close business". */
export const DETERMINERS: ReadonlySet<string> = new Set(
  'a an the my our his her their your its any such said'.split(' '),
)

/** English, then romanised Hindi. */
export const STOP_WORDS: ReadonlySet<string> = new Set([
  ...DETERMINERS,
  ...`about also am and are as at be been being both but by can could did do does
  doing done etc for from get gets getting got had has have having he here hereby
  him how i if ii iii in into is it iv just may me might must namely of on or
  please shall she should so some still than that them then there thereof therein
  thereon thereto thereunder these they this those to up upon us very vide viz vs
  want wants was we were what when where whether which while who whom whose why
  will with would you
  aur hai hain hoga hota hoti ka kab kaise kaun kare karein karna karne ke ki kitna
  kitni kitne ko kya lagega lagta lene liye mein mera meri nahi par pe sakte se`.split(
    /\s+/,
  ),
])

/** Common in speech and rare in law, so their IDF overstates what they say about a query. */
export const CONVERSATIONAL_WORDS: ReadonlySet<string> = new Set(
  `able actually after again against ago all allowed already always another anyone
  anything apart around ask asked asking asks away back because become becomes
  before behind between big bring came case come comes coming count counts down
  during each either else enough even ever every everything exactly far few find
  found full fully gave give given gives giving go goes going gone happen happened
  happens help instead itself keep keeps kept kind know last later leave left let
  like list long look lot made make makes making many mean means more most much
  myself need needed needs new next now off often ok okay once one only other
  others out over own people per possible put puts putting really regarding right
  said same saw say says see seen sent show showing shows since someone something
  soon start started starting stay stayed take taken takes taking tell thing things
  think though through till today told too took try trying turned under until
  way went whole within without yet`.split(/\s+/),
)
