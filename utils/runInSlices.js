/** Half a frame at 60 Hz, which leaves the other half to touches and rendering. */
const SLICE_DURATION_MS = 8

/**
 * Runs `generator` in timers of about SLICE_DURATION_MS each, and passes its return value to
 * `onResult`. Returns a function that cancels the remaining work.
 */
export function runInSlices(generator, onResult) {
  let timeoutId = setTimeout(runSlice)

  function runSlice() {
    const deadlineMs = performance.now() + SLICE_DURATION_MS
    let step = generator.next()
    while (!step.done && performance.now() < deadlineMs) step = generator.next()
    if (step.done) onResult(step.value)
    else timeoutId = setTimeout(runSlice)
  }

  return () => clearTimeout(timeoutId)
}
