import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { findCitationSpans } from './citation-spans.ts'
import { findCitations } from './find-citations.ts'

const CGST = { statutePath: '/acts/cgst' } as const

const findLinks = (text, context?) =>
  findCitationSpans(text, context).map((span) => span.path)

describe('findCitationSpans', () => {
  it.each([
    ['sub-section (3) of section 16 of the IGST Act', ['/acts/igst/16#3']],
    [
      'clause (d) of sub-section (5) of section 17 of the CGST Act',
      ['/acts/cgst/17#5-d'],
    ],
    ['Section 168 A of CGST Act, 2017', ['/acts/cgst/168a']],
    [
      'section 2 ( 6 ) of the Integrated Goods & Services Tax Act',
      ['/acts/igst/2#6'],
    ],
    ['section 132 of the CGST/SGST Act', ['/acts/cgst/132']],
    [
      'section 8 of the Goods and Services Tax (Compensation to States) Act',
      ['/acts/compensation/8'],
    ],
    ['sub-rule (4) of rule 36 of the CGST Rules', ['/rules/cgst/36#4']],
    ['Schedule III to the CGST Act', ['/acts/cgst/schedule-3']],
    [
      'sections 73, 74 and 76 of the CGST Act',
      ['/acts/cgst/73', '/acts/cgst/74', '/acts/cgst/76'],
    ],
    [
      'section 5 and sub-section (1) of section 6 of the IGST Act',
      ['/acts/igst/5', '/acts/igst/6#1'],
    ],
    ['sub-sections (3) and (4) of section 9 of the CGST Act', ['/acts/cgst/9']],
    [
      'Notification No. 09/2025 – Central Tax (Rate)',
      ['/notifications/central-tax-rate/2025/9'],
    ],
    ['No. 48/2023-C.T., dated', ['/notifications/central-tax/2023/48']],
    [
      '8/2017-Intergrated Tax (Rate)',
      ['/notifications/integrated-tax-rate/2017/8'],
    ],
    [
      'notification Nos. 11/2017 and 12/2017-CT(R)',
      [
        '/notifications/central-tax-rate/2017/11',
        '/notifications/central-tax-rate/2017/12',
      ],
    ],
    ['Circular No. 183/15/2022-GST', ['/circulars/cgst/183']],
    ['Circular No.133 03/2020-GST', ['/circulars/cgst/133']],
    ['Circular 3/1/2018-IGST', ['/circulars/igst/3']],
    ['Order No. 9/2017-GST', ['/orders/gst/2017/9']],
    [
      'Removal of Difficulties Order No. 02/2018-Central Tax',
      ['/orders/removal-of-difficulties/2018/2'],
    ],
  ])('links %s', (text, expected) => {
    expect(findLinks(text)).toEqual(expected)
  })

  it.each([
    'section 73 of the Finance Act, 1994. The CGST Act does not apply',
    'sections 193 and 228 of the Indian Penal Code',
    'section 3 or section 6 of the Central Sales Tax Act',
    'section 16 of the Karnataka GST Act',
    'section 28 of the CGST (Amendment) Act, 2018',
    'Gazette of India, Extraordinary, Part II, Section 3, Sub-section (i)',
    'the Customs Act, 1962, as section 14 of the said Act requires',
    'Schedule III of the notification',
    'notification No. 50/2017-Customs',
    'Circular No. 16/2021',
    'F. No. 354/17/2018-GST',
    'the contents of this circular. 12. Difficulty, if any',
    'notification 19/2025',
  ])('leaves %s as plain text', (text) => {
    expect(findLinks(text, CGST)).toEqual([])
  })

  it('does not link a bare section without a context', () => {
    expect(findLinks('under section 16')).toEqual([])
  })

  it('reads a bare section in the Rules as a section of the CGST Act', () => {
    expect(
      findLinks('section 16 and rule 36', { statutePath: '/rules/cgst' }),
    ).toEqual(['/acts/cgst/16', '/rules/cgst/36'])
  })

  it('resolves "the said Act" to its definition past a later Act', () => {
    const text =
      'the IGST Act (hereinafter referred to as the said Act), the Customs Act, and section 6 of the said Act'
    expect(findLinks(text)).toEqual(['/acts/igst/6'])
  })

  it("does not link a bare repetition of another Act's section", () => {
    expect(
      findLinks(
        'section 73 of the Finance Act. A notice under section 73 followed',
        CGST,
      ),
    ).toEqual([])
  })

  it('does not extend a different Act backwards over "read with"', () => {
    expect(
      findLinks('section 54 read with section 20 of the IGST Act', CGST),
    ).toEqual(['/acts/igst/20'])
  })

  it('does not take a quantity for a list member', () => {
    expect(findLinks('sections 73 and 30 days', CGST)).toEqual([
      '/acts/cgst/73',
    ])
  })

  it("leaves a notification's own schedule as plain text", () => {
    expect(
      findLinks('in Schedule I', { ...CGST, hasOwnSchedules: true }),
    ).toEqual([])
  })
})

describe('findCitations', () => {
  it('expands a range', () => {
    const citations = findCitations('rules 42 to 45', CGST)
    expect(citations.map(({ paths }) => paths[0])).toEqual(
      [42, 43, 44, 45].map((number) => `/rules/cgst/${number}`),
    )
  })

  it('offers each series for a number that has none', () => {
    const [citation] = findCitations('Notification 19/2025')
    expect(citation?.resolution).toBe('ambiguous')
    expect(citation?.paths).toHaveLength(8)
  })

  const FRAGMENTS = [
    'section ',
    'sections ',
    'rule ',
    'sub-section (1) of ',
    '16',
    '(2)',
    ' and ',
    ' to ',
    ', ',
    ' of the ',
    'said Act',
    'CGST Act',
    'Notification No. ',
    '1/2017',
    '-CT',
    'circular ',
    ' ',
    '\n',
    '(',
    'Central ',
  ]

  it('returns ordered, disjoint spans for any mix of citation fragments', () => {
    const texts = fc.array(
      fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ maxLength: 3 })),
      { maxLength: 40, size: 'max' },
    )
    fc.assert(
      fc.property(texts, (parts) => {
        const text = parts.join('')
        const offsets = findCitationSpans(text, CGST).flatMap(
          ({ start, end }) => [start, end],
        )
        expect([0, ...offsets, text.length]).toEqual(
          [0, ...offsets, text.length].sort((a, b) => a - b),
        )
      }),
      { seed: 2017, numRuns: 2000 },
    )
  })

  it.each([...FRAGMENTS, 'section 1 and ', 'sections 1, ', 'A Act '])(
    'completes on 50,000 characters of "%s"',
    (fragment) => {
      const text = `${fragment.repeat(50_000 / fragment.length)}. See rule 36.`
      expect(findCitations(text, CGST).at(-1)?.paths).toEqual([
        '/rules/cgst/36',
      ])
    },
  )
})
