/** Resolves in a later macrotask, so that touches and rendering can run during a long task. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve))
}
