import type { ReactElement, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { TextField } from '@/components/TextField'
import { MAX_QUERY_LENGTH } from '../searchQuery'

interface SearchFieldProps {
  label: string
  query: string
  onChange(query: string): void
  ref?: Ref<TextInput>
}

export function SearchField({
  label,
  query,
  onChange,
  ref,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation('history')
  return (
    <TextField
      ref={ref}
      isLabelHidden
      label={label}
      placeholder={t('search.label')}
      role="searchbox"
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      value={query}
      onChangeText={onChange}
      control={
        query !== '' && (
          <IconButton
            icon="x"
            color="textSecondary"
            label={t('search.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  )
}
