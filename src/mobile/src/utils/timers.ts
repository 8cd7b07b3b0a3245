export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs))
}

/** Lets touches and rendering run. React Native's `setImmediate` is a microtask, and would not. */
export function yieldToEventLoop(): Promise<void> {
  return waitForDelay(0)
}
