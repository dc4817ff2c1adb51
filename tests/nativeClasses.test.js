// Jest ignores `className` and Chromium reads it as CSS, so these tests check what a phone gets.
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { parseSync, traverse } from '@babel/core'
import { Platform } from 'react-native'
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn'
import { configPath, inlineRem, input } from '../nativewind.config'

const SOURCE_DIRECTORIES = ['components', 'navigation', 'screens']

function listSourcePaths() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((path) => `${directory}/${path}`)
  ).filter((path) => path.endsWith('.js') && !path.endsWith('.test.js'))
}

/** True inside an attribute, variable, property or function that has "class" in its name. */
function isClassText(nodePath) {
  const hasClassInName = ({ node }) => /class/i.test((node.name ?? node.id ?? node.key)?.name ?? '')
  return !nodePath.parentPath.isBinaryExpression() && nodePath.findParent(hasClassInName) !== null
}

function listClassNames(sourcePath) {
  const options = { configFile: false, parserOpts: { plugins: ['jsx'] } }
  const texts = []
  traverse(parseSync(readFileSync(sourcePath, 'utf8'), options), {
    'StringLiteral|TemplateElement'(nodePath) {
      if (isClassText(nodePath)) texts.push(nodePath.node.value.cooked ?? nodePath.node.value)
    },
  })
  return texts.flatMap((text) => text.split(/\s+/)).filter(Boolean)
}

/** NativeWind's rule set for each class name. `n` is its list of rules, and `d` their styles. */
function compileRuleSets() {
  const tailwindArguments = ['--input', input, '--config', configPath]
  const css = execFileSync('node', [require.resolve('tailwindcss/lib/cli'), ...tailwindArguments], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  })
  return cssToReactNativeRuntime(css.toString(), { inlineRem }).rules
}

const classNames = [...new Set(listSourcePaths().flatMap(listClassNames))]
const ruleSets = compileRuleSets()

test('the classes of attributes, constants and variants are found', () => {
  expect(classNames).toEqual(expect.arrayContaining(['flex-row', 'rounded-panel', 'text-display']))
})

test('every class has a native style', () => {
  const hasStyle = (className) => ruleSets[className]?.n?.some((rule) => rule.d?.length > 0)

  expect(classNames.filter((className) => !hasStyle(className))).toEqual([])
})

test('no class names two utilities at once, such as a width and a colour', () => {
  expect(classNames.filter((className) => ruleSets[className]?.n?.length > 1)).toEqual([])
})

test('no class remounts its view when it is added', () => {
  const remountFlags = ['variables', 'animation', 'container', 'active', 'hover', 'focus']
  const isRemounting = (className) => remountFlags.some((flag) => ruleSets[className]?.[flag])

  expect(classNames.filter(isRemounting)).toEqual([])
})
