import { useNavigate } from '@tanstack/react-router'
import { useTranslation } from 'react-i18next'
import { buildSearchPath } from '@kardhara/client/search/search-paths.ts'
import { PathLink } from '#/components/data/path-link.tsx'
import { Card } from '#/components/ui/card.tsx'
import { SearchBox } from '#/features/search/components/search-box.tsx'

const STREAM_LINE_COUNT = 9

/** The curve of the mark's upper arm, repeated as a stream. */
function StreamArtwork() {
  return (
    <svg
      aria-hidden
      viewBox="0 0 300 280"
      preserveAspectRatio="xMaxYMax slice"
      className="absolute top-0 right-0 h-full w-[27%] rounded-r-summary fill-none stroke-accent max-xl:hidden"
    >
      {Array.from({ length: STREAM_LINE_COUNT }, (_, index) => (
        <path
          key={index}
          d="M-10 290C150 290 110 30 310 30"
          transform={`translate(${index * 17} ${index * 15})`}
          strokeWidth={index === 3 ? 7 : 1.5}
          opacity={index === 3 ? 0.9 : 0.34 - index * 0.025}
        />
      ))}
    </svg>
  )
}

export function HomeSearch({ today }: { today: string }) {
  const { t } = useTranslation(['home', 'search'])
  const navigate = useNavigate()
  return (
    <Card variant="summary" className="relative md:p-8">
      <StreamArtwork />
      <div className="relative flex flex-col gap-4 xl:max-w-[72%]">
        <div className="flex flex-col gap-1.5">
          <p suppressHydrationWarning className="eyebrow">
            {today}
          </p>
          <h1 className="font-serif text-2xl font-semibold tracking-tight md:text-3xl">
            {t('headline')}
          </h1>
          <p className="text-muted md:text-base">{t('introduction')}</p>
        </div>
        <SearchBox
          onSubmit={(query) => void navigate({ href: buildSearchPath(query) })}
        />
        <div className="flex flex-wrap gap-2 max-sm:hidden">
          {t('search:examples', { returnObjects: true }).map(({ query }) => (
            <PathLink
              key={query}
              path={buildSearchPath(query)}
              className="chip text-muted"
            >
              {query}
            </PathLink>
          ))}
        </div>
      </div>
    </Card>
  )
}
