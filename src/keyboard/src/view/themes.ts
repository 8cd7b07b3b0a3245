const LIGHT_THEME = {
  background: '#DDE0E9',
  key: '#FFFFFF',
  functionKey: '#BFC5D4',
  keyShadow: '#13172638',
  popup: '#FFFFFF',
  popupOutline: '#13172622',
  pressedOverlay: '#13172624',
  separator: '#BFC5D4',
  textPrimary: '#131726',
  textSecondary: '#5A6278',
  primary: '#4350DD',
  primarySubtle: '#E8EAFF',
  onPrimary: '#FFFFFF',
  danger: '#B3261E',
  recording: '#E5384F',
}

export type Theme = typeof LIGHT_THEME

const DARK_THEME: Theme = {
  background: '#171A28',
  key: '#3A3F57',
  functionKey: '#262A3D',
  keyShadow: '#00000066',
  popup: '#525876',
  popupOutline: '#00000055',
  pressedOverlay: '#F2F3F92E',
  separator: '#3A3F57',
  textPrimary: '#F2F3F9',
  // Lighter than the app's token, which has a contrast below 4.5 on a key.
  textSecondary: '#B0B6CA',
  primary: '#97A0FF',
  primarySubtle: '#23284D',
  onPrimary: '#0C0E18',
  danger: '#FF9C94',
  recording: '#FF5C6E',
}

export const THEMES = { light: LIGHT_THEME, dark: DARK_THEME }
