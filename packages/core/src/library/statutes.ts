export const STATUTE_PATHS = [
  '/acts/cgst',
  '/acts/igst',
  '/acts/utgst',
  '/acts/compensation',
  '/rules/cgst',
] as const
export type StatutePath = (typeof STATUTE_PATHS)[number]

export interface Statute {
  path: StatutePath
  provisionType: 'act_section' | 'rule'
  shortTitle: string
  title: string
}

export const STATUTES: ReadonlyArray<Statute> = [
  {
    path: '/acts/cgst',
    provisionType: 'act_section',
    shortTitle: 'CGST Act',
    title: 'Central Goods and Services Tax Act, 2017',
  },
  {
    path: '/acts/igst',
    provisionType: 'act_section',
    shortTitle: 'IGST Act',
    title: 'Integrated Goods and Services Tax Act, 2017',
  },
  {
    path: '/acts/utgst',
    provisionType: 'act_section',
    shortTitle: 'UTGST Act',
    title: 'Union Territory Goods and Services Tax Act, 2017',
  },
  {
    path: '/acts/compensation',
    provisionType: 'act_section',
    shortTitle: 'Compensation Cess Act',
    title: 'Goods and Services Tax (Compensation to States) Act, 2017',
  },
  {
    path: '/rules/cgst',
    provisionType: 'rule',
    shortTitle: 'CGST Rules',
    title: 'Central Goods and Services Tax Rules, 2017',
  },
]

/** Finds the statute that `path` names or lies under. */
export function findStatute(path: string): Statute | undefined {
  return STATUTES.find(
    (statute) => path === statute.path || path.startsWith(`${statute.path}/`),
  )
}
