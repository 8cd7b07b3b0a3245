import { createContext, useContext } from 'react'

export const LIGHT_COLORS = {
  background: '#F7F8FC',
  surface: '#FFFFFF',
  border: '#E2E5EE',
  controlBorder: '#8A91A6',
  textPrimary: '#131726',
  textSecondary: '#5A6278',
  primary: '#4350DD',
  primarySubtle: '#E8EAFF',
  onPrimary: '#FFFFFF',
  success: '#0B6B4A',
  successSubtle: '#DCF5EA',
  warning: '#854500',
  warningSubtle: '#FFEFD9',
  danger: '#BE2437',
  dangerSubtle: '#FDE7EA',
  premium: '#6A2FC4',
  premiumSubtle: '#F0E5FF',
  scrim: '#0C0E1866',
}

export type ColorName = keyof typeof LIGHT_COLORS
export type Colors = Record<ColorName, string>

/** A color that has a `Subtle` fill to stand on. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'premium'

export const DARK_COLORS: Colors = {
  background: '#0C0E18',
  surface: '#171A28',
  border: '#282C40',
  controlBorder: '#686F8A',
  textPrimary: '#F2F3F9',
  textSecondary: '#9FA6BC',
  primary: '#97A0FF',
  primarySubtle: '#23284D',
  onPrimary: '#0C0E18',
  success: '#5FD9AC',
  successSubtle: '#12352B',
  warning: '#FFC078',
  warningSubtle: '#3A2810',
  danger: '#FF8E9A',
  dangerSubtle: '#3F1A22',
  premium: '#C9A6FF',
  premiumSubtle: '#2F2150',
  scrim: '#000000A6',
}

export const ColorsContext = createContext<Colors>(LIGHT_COLORS)

export function useColors(): Colors {
  return useContext(ColorsContext)
}
