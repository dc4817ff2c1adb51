/** Settles as `promise` does, or resolves to null after `timeoutMs` and ignores a later result. */
export function resolveWithin(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => resolve(null), timeoutMs)
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId))
  })
}
