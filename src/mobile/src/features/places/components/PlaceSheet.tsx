import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Chip } from '@/components/Chip'
import { FormTextField } from '@/components/FormTextField'
import { SaveErrorBanner } from '@/components/SaveErrorBanner'
import { Sheet } from '@/components/Sheet'
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation'
import type { Coordinates } from '@/services/Geolocation'
import { formatCoordinates } from '../formatCoordinates'
import {
  MAX_NAME_LENGTH,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  placeInputSchema,
} from '../placeSchema'
import type { PlaceDraft } from '../placeSchema'

/** Covers a building plus the error of two indoor fixes. */
const DEFAULT_RADIUS_M = 150
const RADIUS_PRESETS_M = [MIN_RADIUS_M, DEFAULT_RADIUS_M, 500]

interface PlaceSheetProps {
  title: string
  place: Coordinates & Partial<PlaceDraft>
  onSave(draft: PlaceDraft): Promise<void>
  onClose(): void
}

export function PlaceSheet({
  title,
  place,
  onSave,
  onClose,
}: PlaceSheetProps): ReactElement {
  const { t } = useTranslation(['places', 'common'])
  const form = useForm({
    defaultValues: {
      name: place.name ?? '',
      radiusM: String(place.radiusM ?? DEFAULT_RADIUS_M),
    },
    resolver: zodResolver(placeInputSchema, {
      error: ({ path }) =>
        path?.[0] === 'name'
          ? t('editor.nameError', { max: MAX_NAME_LENGTH })
          : t('editor.radiusRange', { min: MIN_RADIUS_M, max: MAX_RADIUS_M }),
    }),
  })
  const radiusText = useWatch({ control: form.control, name: 'radiusM' })
  const confirmDiscard = useDiscardConfirmation(form.formState.isDirty)
  const { mutate, isPending, isError } = useMutation({
    mutationFn: onSave,
    onSuccess: onClose,
  })
  const submitPlace = form.handleSubmit((draft) => mutate(draft))

  function selectRadius(radiusM: number): void {
    form.setValue('radiusM', String(radiusM), {
      shouldDirty: true,
      shouldValidate: true,
    })
  }

  return (
    <Sheet title={title} onClose={() => confirmDiscard(onClose)}>
      <FormTextField
        form={form}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        hint={formatCoordinates(place)}
        icon="map-pin"
        autoFocus
        enterKeyHint="done"
      />
      <FormTextField
        form={form}
        name="radiusM"
        label={t('editor.radius')}
        icon="radius"
        inputMode="numeric"
      />
      <View style={styles.presets}>
        {RADIUS_PRESETS_M.map((radiusM) => (
          <Chip
            key={radiusM}
            label={t('meters', { value: radiusM })}
            isSelected={radiusM === Number(radiusText)}
            onPress={() => selectRadius(radiusM)}
          />
        ))}
      </View>
      {isError && <SaveErrorBanner />}
      <Button
        label={t('common:save')}
        isDisabled={isPending}
        onPress={submitPlace}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: -6,
  },
})
