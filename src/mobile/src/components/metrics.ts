export const SCREEN_PADDING = 20
export const GAP = 12
export const RADIUS = 16
export const MIN_TOUCH_SIZE = 44
export const MAX_TEXT_SCALE = 2
export const PRESSED_OPACITY = 0.6
export const DISABLED_OPACITY = 0.4

/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 680
