import prettyBytes from 'pretty-bytes'
import { useTranslation } from 'react-i18next'

const BYTES_PER_GB = 1e9

/** Returns a function that formats a size in the interface language: `82 MB`, `1,1 Go`. */
export function useByteFormatter(): (byteCount: number) => string {
  const { t, i18n } = useTranslation('downloads')
  return (byteCount) =>
    prettyBytes(byteCount, {
      locale: i18n.language,
      maximumFractionDigits: byteCount < BYTES_PER_GB ? 0 : 1,
      nonBreakingSpace: true,
    }).replace(/B$/, t('byteSymbol'))
}
