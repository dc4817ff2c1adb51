// The visual tokens. tailwind.config.js turns them into classes, and drawings read them directly,
// so that a screen and a shared image of it cannot drift apart. The app is dark only: it is used
// at dusk, and a bright screen spoils the eye's adaptation.

export const colors = {
  background: '#000000',
  panel: '#18181b',
  control: '#27272a',
  selection: '#52525b',
  hairline: 'rgba(255,255,255,0.12)',
  glass: 'rgba(255,255,255,0.12)',
  toolbar: 'rgba(0,0,0,0.8)',
  backdrop: 'rgba(0,0,0,0.72)',
  text: '#fafafa',
  textSoft: '#d4d4d8',
  textSecondary: '#a1a1aa',
  accent: '#10b981',
  accentText: '#34d399',
  primary: '#047857',
  sun: '#fbbf24',
  warning: '#fbbf24',
  danger: '#f87171',
  moonLit: '#fff7e6',
  moonDark: 'rgba(255,255,255,0.14)',
  planet: '#dbe4f5',
  ground: '#0c090d',
}

export const categoryColors = {
  A: '#34d399',
  B: '#a3e635',
  C: '#fbbf24',
  D: '#fb923c',
  E: '#f87171',
  F: '#a1a1aa',
  none: '#a1a1aa',
}

/** Sky colours from zenith to horizon at `SKY_STOP_POSITIONS`, by falling altitude of the Sun. */
export const skyPalettes = [
  { sunAltitudeDeg: 6, stops: ['#0b1f4b', '#17366f', '#27508c', '#4673a8', '#8aa5c0', '#ead7ae'] },
  { sunAltitudeDeg: 0, stops: ['#0a1638', '#1a2f66', '#414b87', '#916389', '#e69062', '#fbc46d'] },
  { sunAltitudeDeg: -5, stops: ['#070b1f', '#16234d', '#3d3f73', '#8a5578', '#dd7f55', '#f7b05b'] },
  {
    sunAltitudeDeg: -11,
    stops: ['#04060f', '#0b1433', '#1b2552', '#373566', '#74486a', '#b9684f'],
  },
  {
    sunAltitudeDeg: -18,
    stops: ['#02030a', '#050919', '#0a1129', '#101938', '#172144', '#222b50'],
  },
]
export const SKY_STOP_POSITIONS = [0, 0.35, 0.62, 0.8, 0.92, 1]

/** `[fontSize, lineHeight]` in points. */
export const typeScale = {
  display: [40, 48],
  time: [28, 36],
  title: [24, 32],
  heading: [17, 24],
  body: [15, 21],
  hint: [13, 18],
  label: [11, 16],
}

export const radii = { panel: 18, button: 14, chip: 10 }

export const SCREEN_MARGIN = 16
export const TOUCH_TARGET_SIZE = 44

/** Appends an alpha channel to a `#rrggbb` colour; `opacity` runs from 0 to 1. */
export function applyOpacity(color, opacity) {
  const alpha = Math.round(255 * opacity)
  return color + alpha.toString(16).padStart(2, '0')
}
