const defaultTheme = require('tailwindcss/defaultTheme')
const { colors, radii, typeScale } = require('./components/theme')

const REM_SIZE = 16

function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]))
}

function convertRemToPixels(length) {
  return length.endsWith('rem') ? `${parseFloat(length) * REM_SIZE}px` : length
}

// Type is in rem and all other lengths are in pixels, so that the root font size of a browser
// scales text alone, as the text size setting of a phone does.
module.exports = {
  content: ['App.js', '{components,navigation,screens}/**/*.js'].map(
    (pattern) => `${__dirname}/${pattern}`
  ),
  presets: [require('nativewind/preset')],
  // NativeWind's browser runtime throws on start-up under the default, 'media'.
  darkMode: 'class',
  theme: {
    spacing: mapValues(defaultTheme.spacing, convertRemToPixels),
    fontSize: mapValues(typeScale, (sizes) => sizes.map((size) => `${size / REM_SIZE}rem`)),
    borderRadius: { ...mapValues(radii, (radius) => `${radius}px`), full: '9999px' },
    // NativeWind's width of that name would make `border-hairline` add a border on every side.
    extend: { colors, borderWidth: { hairline: undefined } },
  },
}
