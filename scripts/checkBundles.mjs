// Checks what `expo export --source-maps --dump-assetmap` wrote to dist/ for both phones.
import { readFileSync, statSync } from 'node:fs'

const OUTPUT_DIRECTORY = 'dist'
const PLATFORMS = ['ios', 'android']
const MEGABYTE = 1e6
const MAX_BUNDLE_BYTES = 7 * MEGABYTE
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|e2e|scripts|tests)\/|\.test\.js$/
const FONT_FILE_TYPES = ['ttf', 'otf']
const ICON_FONT_NAME = 'Ionicons'

function readOutputJson(path) {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'))
}

function findBundleErrors(platform, bundlePath) {
  const { size } = statSync(`${OUTPUT_DIRECTORY}/${bundlePath}`)
  const { sources } = readOutputJson(`${bundlePath}.map`)
  console.log(`${platform}: ${(size / MEGABYTE).toFixed(2)} MB, ${sources.length} modules`)

  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source))
  return [
    !bundlePath.endsWith('.hbc') && `${bundlePath} is not Hermes bytecode`,
    size > MAX_BUNDLE_BYTES && `${size} bytes exceed the limit of ${MAX_BUNDLE_BYTES}`,
    // Without it, a change in the form of these paths would hide every development module.
    !sources.includes('/App.js') && 'the source map does not list /App.js',
    ...developmentModules.map((source) => `development module ${source} is bundled`),
  ]
    .filter(Boolean)
    .map((error) => `${platform}: ${error}`)
}

/** A text font is in use when components/fonts.js gives its name, in quotes, as a family. */
function findFontErrors() {
  const fontsSource = readFileSync('components/fonts.js', 'utf8')
  const fontNames = Object.values(readOutputJson('assetmap.json'))
    .filter(({ type }) => FONT_FILE_TYPES.includes(type))
    .map(({ name }) => name)
  console.log(`fonts: ${fontNames.join(', ')}`)

  return fontNames
    .filter((name) => name !== ICON_FONT_NAME && !fontsSource.includes(`'${name}'`))
    .map((name) => `unused font or icon set ${name} is bundled`)
}

const { fileMetadata } = readOutputJson('metadata.json')
const errors = [
  ...PLATFORMS.flatMap((platform) => findBundleErrors(platform, fileMetadata[platform].bundle)),
  ...findFontErrors(),
]

for (const error of errors) console.error(error)
if (errors.length > 0) process.exitCode = 1
