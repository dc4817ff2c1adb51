// Skia's own Jest environment loads CanvasKit outside the test's realm, where it rejects the test's
// arrays with `instanceof`. Jest awaits this function inside that realm instead.
const { readFileSync } = require('node:fs')
const { TextDecoder } = require('node:util')
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit')

module.exports = async function loadCanvasKit() {
  const wasmBinary = readFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'))

  // CanvasKit creates a UTF-16 decoder as it loads, and Expo's TextDecoder has only UTF-8.
  const expoTextDecoder = global.TextDecoder
  global.TextDecoder = TextDecoder
  global.CanvasKit = await initCanvasKit({ wasmBinary })
  global.TextDecoder = expoTextDecoder
}
