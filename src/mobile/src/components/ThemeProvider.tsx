import type { PropsWithChildren, ReactElement } from 'react'
import { StatusBar, useColorScheme } from 'react-native'
import type { Appearance } from '@orbquill/contracts/appearance'
import { ColorsContext, DARK_COLORS, LIGHT_COLORS } from './colors'

export function ThemeProvider({
  theme,
  children,
}: PropsWithChildren<Pick<Appearance, 'theme'>>): ReactElement {
  const systemTheme = useColorScheme()
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark'
  return (
    <ColorsContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ColorsContext>
  )
}
