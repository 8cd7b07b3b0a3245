/**
 * The messages between the engine and its hosts. The Swift package and the
 * Kotlin module decode the same shapes from JSON.
 *
 * The built script defines one global function, and calls one that the host defines:
 *
 *   orbquillHandleEvent(eventJson: string): string    KeyboardEvent -> KeyboardOutput
 *   orbquillReadResource(name: string): ArrayBuffer | Int8Array | null
 *
 * Coordinates are points (dp on Android) with the origin at the keyboard's top left.
 */
export type * from './protocol/events'
export type * from './protocol/output'
export type * from './protocol/viewModel'
