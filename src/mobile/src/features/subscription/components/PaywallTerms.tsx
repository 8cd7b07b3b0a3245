import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useServices } from '@/runtime/RuntimeContext'
import type { Checkout } from '../hooks/useCheckout'
import { useStoreLinks } from '../hooks/useStoreLinks'

export function PaywallTerms({
  checkout,
}: {
  checkout: Checkout
}): ReactElement {
  const { t } = useTranslation('subscription')
  const navigation = useAppNavigation()
  const { platform } = useServices().device
  const { openTerms } = useStoreLinks()
  return (
    <View>
      <Button
        variant="plain"
        size="small"
        label={t('restore')}
        isLoading={checkout.activeRequest === 'restore'}
        isDisabled={checkout.activeRequest !== null}
        onPress={checkout.restorePurchases}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('renewalTerms', { store: t(`stores.${platform}`) })}
      </AppText>
      <View style={styles.links}>
        <Button
          variant="plain"
          size="small"
          label={t('terms')}
          onPress={openTerms}
        />
        <Button
          variant="plain"
          size="small"
          label={t('privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 24,
  },
})
