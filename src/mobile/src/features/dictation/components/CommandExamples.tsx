import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { GAP } from '@/components/metrics'
import { RowGroup } from '@/components/RowGroup'
import { SectionHeader } from '@/components/SectionHeader'
import { AUTO_LANGUAGE } from '../dictationSettings'
import { listCommandExamples } from '../listCommandExamples'

export function CommandExamples({
  language,
}: {
  language: string
}): ReactElement | null {
  const { t, i18n } = useTranslation('dictation')
  const examples = listCommandExamples(
    language === AUTO_LANGUAGE ? i18n.language : language
  )
  if (examples.length === 0) return null
  return (
    <>
      <SectionHeader title={t('settings.commands')} />
      <RowGroup>
        {examples.map(({ phrase, symbol }) => (
          <View key={symbol} style={styles.row}>
            <AppText style={styles.phrase}>
              {phrase.replaceAll("'", '’')}
            </AppText>
            <AppText aria-hidden variant="header" color="primary">
              {symbol}
            </AppText>
          </View>
        ))}
      </RowGroup>
    </>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingLeft: 14,
    paddingRight: 20,
    paddingVertical: 10,
  },
  phrase: { flex: 1 },
})
