/** Carries a selected text to the app's frame, and its replacement or null back. */
export const selectionChannel = new BroadcastChannel('selection')
