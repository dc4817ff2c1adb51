// Text contrast by WCAG 2: https://www.w3.org/TR/WCAG22/#dfn-contrast-ratio
import { Skia } from '@shopify/react-native-skia'
import { calendarColors } from './calendar/calendarColors'
import { applyOpacity, categoryColors, colors, skyPalettes } from './theme'
import { TONES } from './ui/Notice'

const MIN_CONTRAST_RATIO = 4.5
const WHITE = '#ffffff'
/** Headers and the reminder's time lie on these first stops of the sky. */
const UPPER_SKY_STOP_COUNT = 3

/** The `[red, green, blue]`, each from 0 to 1, of `layers` painted from the bottom up. */
function compositeLayers(layers) {
  return layers
    .map((color) => Skia.Color(color))
    .reduce(
      (result, layer) =>
        result.map((channel, index) => channel + layer[3] * (layer[index] - channel)),
      [0, 0, 0]
    )
}

function computeLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function computeContrastRatio(textColor, layers) {
  const luminances = [computeLuminance([textColor]), computeLuminance(layers)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

function listLowContrastColors(textColors, layers) {
  return textColors.filter((color) => computeContrastRatio(color, layers) < MIN_CONTRAST_RATIO)
}

const { text, textSoft, textSecondary, accentText, warning, danger } = colors
const TEXT_COLORS = [text, textSoft, textSecondary, accentText, warning, danger]

test('computeContrastRatio gives the published 4.54 for #767676 on white', () => {
  expect(computeContrastRatio('#767676', [WHITE])).toBeCloseTo(4.54, 2)
})

test.each([
  ['the background', [colors.background], TEXT_COLORS],
  ['a panel', [colors.panel], TEXT_COLORS],
  ['a control', [colors.control], TEXT_COLORS],
  ['a primary button', [colors.primary], [text]],
  ['a selected segment', [colors.selection], [text]],
  ['a calendar cell', [calendarColors.cell], [text, textSecondary]],
  ["the plan date's cell", [calendarColors.planDateCell], [text]],
  ['a toolbar over a white camera image', [WHITE, colors.toolbar], TEXT_COLORS],
])('text has enough contrast on %s', (name, layers, textColors) => {
  expect(listLowContrastColors(textColors, layers)).toEqual([])
})

test.each(Object.entries(TONES))(
  'text has enough contrast on a notice of tone %s',
  (tone, { color }) => {
    expect(listLowContrastColors([text, color], [colors.panel, applyOpacity(color, 0.1)])).toEqual(
      []
    )
  }
)

test.each(Object.entries(categoryColors))(
  'text has enough contrast on the tint of category %s',
  (category, color) => {
    const layers = [colors.panel, applyOpacity(color, 0.14)]

    expect(listLowContrastColors([color, textSecondary], layers)).toEqual([])
  }
)

test.each(skyPalettes)(
  'text has enough contrast on the upper sky with the Sun at $sunAltitudeDeg°',
  ({ stops }) => {
    const lowContrastColors = stops
      .slice(0, UPPER_SKY_STOP_COUNT)
      .flatMap((stop) => listLowContrastColors([text, textSoft], [stop]))

    expect(lowContrastColors).toEqual([])
  }
)
