// A console warning or error, such as React's act() warning, fails the test that caused it. A test
// that expects one replaces the method with `jest.spyOn`.
import { format } from 'node:util'

const messages = []

// Throwing at once would not do: an error boundary or a catch block could swallow the error.
for (const methodName of ['warn', 'error']) {
  console[methodName] = (...args) => messages.push(`console.${methodName}: ${format(...args)}`)
}

afterEach(() => {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'))
})
