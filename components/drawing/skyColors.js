import { skyPalettes } from '../theme'

function mixHexColors(startColor, endColor, fraction) {
  const channels = [1, 3, 5].map((index) => {
    const start = parseInt(startColor.slice(index, index + 2), 16)
    const end = parseInt(endColor.slice(index, index + 2), 16)
    return Math.round(start + fraction * (end - start))
      .toString(16)
      .padStart(2, '0')
  })
  return `#${channels.join('')}`
}

/** The `#rrggbb` colours of the sky from zenith to horizon, with the Sun at `sunAltitudeDeg`. */
export function computeSkyColors(sunAltitudeDeg) {
  const lowerIndex = skyPalettes.findIndex((palette) => palette.sunAltitudeDeg <= sunAltitudeDeg)
  if (lowerIndex === 0) return skyPalettes[0].stops
  if (lowerIndex === -1) return skyPalettes.at(-1).stops

  const upper = skyPalettes[lowerIndex - 1]
  const lower = skyPalettes[lowerIndex]
  const fraction =
    (upper.sunAltitudeDeg - sunAltitudeDeg) / (upper.sunAltitudeDeg - lower.sunAltitudeDeg)
  return upper.stops.map((color, index) => mixHexColors(color, lower.stops[index], fraction))
}
