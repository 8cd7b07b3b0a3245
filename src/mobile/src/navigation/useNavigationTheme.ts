import { DefaultTheme } from '@react-navigation/native'
import type { Theme } from '@react-navigation/native'
import { DARK_COLORS, useColors } from '@/components/colors'

export function useNavigationTheme(): Theme {
  const colors = useColors()
  return {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.danger,
    },
  }
}
