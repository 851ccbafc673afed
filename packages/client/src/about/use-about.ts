import { useTranslation } from 'react-i18next'
import { usePlatform } from '../app-context.ts'

const SOURCES = [
  ['portal', 'https://taxinformation.cbic.gov.in'],
  ['indiaCode', 'https://www.indiacode.nic.in'],
  ['cbic', 'https://cbic-gst.gov.in'],
  ['council', 'https://gstcouncil.gov.in'],
  ['gstPortal', 'https://www.gst.gov.in'],
  ['supremeCourt', 'https://www.sci.gov.in'],
  ['highCourts', 'https://judgments.ecourts.gov.in'],
  ['press', 'https://pib.gov.in'],
] as const

export function useAbout() {
  const { t } = useTranslation('about')
  const { appVersion } = usePlatform()
  return {
    versionLabel: t('version', { version: appVersion }),
    disclaimerParagraphs: t('disclaimer.paragraphs', { returnObjects: true }),
    sources: SOURCES.map(([key, url]) => ({
      url,
      name: t(`sources.${key}.name`),
      content: t(`sources.${key}.content`),
    })),
  }
}
