// Draws the app icon, its Android layers, the notification icon and the splash mark into
// assets/icons/. Run it with `node scripts/generateIcons.mjs`.
import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'

import { chromium } from '@playwright/test'
import { PNG } from 'pngjs'

const OUTPUT_DIRECTORY = new URL('../assets/icons/', import.meta.url)
const PNG_COLOR_TYPES = { rgb: 2, rgba: 6 }

// Coordinates are in a square from −512 to 512, with y downwards.
const MOON = { y: -92, radius: 252, tiltDeg: -32 }
const HORIZON = { y: 290, radius: 2400 }
const MOONLIGHT = '#fff6e0'
const ACCENT = '#10b981'

// Android masks an adaptive icon to its central two thirds.
const ADAPTIVE_SCALE = 2 / 3

/** A half circle closed by the terminator's half ellipse, as on the real Moon. */
function drawCrescent(thickness, attributes) {
  const { y, radius, tiltDeg } = MOON
  const limb = `M ${-radius} 0 A ${radius} ${radius} 0 0 0 ${radius} 0`
  const terminator = `A ${radius} ${radius - thickness} 0 0 1 ${-radius} 0`
  const transform = `translate(0 ${y}) rotate(${tiltDeg})`
  return `<path d="${limb} ${terminator} Z" transform="${transform}" ${attributes}/>`
}

function drawTwilight() {
  const groundY = HORIZON.y + HORIZON.radius
  return `
    <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y1="-512" y2="${HORIZON.y + 50}">
      <stop offset="0" stop-color="#070b1f"/><stop offset="0.4" stop-color="#16234d"/>
      <stop offset="0.7" stop-color="#3d3f73"/><stop offset="0.87" stop-color="#8a5578"/>
      <stop offset="1" stop-color="#dd7f55"/>
    </linearGradient>
    <radialGradient id="afterglow">
      <stop offset="0" stop-color="#ffd58a"/><stop offset="0.3" stop-color="#f7b05b" stop-opacity="0.7"/>
      <stop offset="1" stop-color="#dd7f55" stop-opacity="0"/>
    </radialGradient>
    <rect x="-800" y="-800" width="1600" height="1600" fill="url(#sky)"/>
    <ellipse cx="200" cy="${HORIZON.y + 30}" rx="620" ry="150" fill="url(#afterglow)"/>
    <circle cy="${groundY}" r="${HORIZON.radius}" fill="#05060d"/>`
}

function drawLitMoon() {
  return `
    <filter id="glow" x="-50%" y="-100%" width="200%" height="300%">
      <feGaussianBlur stdDeviation="22"/>
    </filter>
    <circle cy="${MOON.y}" r="${MOON.radius}" fill="#aab8ff" opacity="0.085"/>
    ${drawCrescent(66, 'fill="#ffd9a0" opacity="0.55" filter="url(#glow)"')}
    ${drawCrescent(66, `fill="${MOONLIGHT}"`)}`
}

function drawFlatMark({ crescentThickness, lineWidth, moonColor = '#fff', lineColor = '#fff' }) {
  return `
    ${drawCrescent(crescentThickness, `fill="${moonColor}"`)}
    <path d="M -290 ${HORIZON.y} H 290" stroke="${lineColor}" stroke-width="${lineWidth}"
      stroke-linecap="round"/>`
}

const ICONS = {
  // The App Store refuses an icon with an alpha channel.
  icon: { content: drawTwilight() + drawLitMoon(), colorType: PNG_COLOR_TYPES.rgb },
  'adaptive-background': { content: drawTwilight(), scale: ADAPTIVE_SCALE },
  'adaptive-foreground': { content: drawLitMoon(), scale: ADAPTIVE_SCALE },
  'adaptive-monochrome': {
    content: drawFlatMark({ crescentThickness: 88, lineWidth: 40 }),
    scale: 0.56,
    offsetY: -70,
  },
  notification: {
    content: drawFlatMark({ crescentThickness: 118, lineWidth: 62 }),
    size: 96,
    scale: 1.4,
    offsetY: -48,
  },
  splash: {
    content: drawFlatMark({
      crescentThickness: 60,
      lineWidth: 16,
      moonColor: MOONLIGHT,
      lineColor: ACCENT,
    }),
    offsetY: -36,
  },
}

async function renderIcon(page, { content, size = 1024, scale = 1, offsetY = 0, colorType }) {
  await page.setViewportSize({ width: size, height: size })
  await page.setContent(`
    <svg viewBox="-512 -512 1024 1024" style="position: fixed; inset: 0">
      <g transform="scale(${scale}) translate(0 ${offsetY})">${content}</g>
    </svg>`)
  const image = PNG.sync.read(await page.screenshot({ omitBackground: true }))
  return PNG.sync.write(image, { colorType: colorType ?? PNG_COLOR_TYPES.rgba })
}

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
const browser = await chromium.launch({ executablePath })
const page = await browser.newPage()
for (const [name, icon] of Object.entries(ICONS)) {
  writeFileSync(new URL(`${name}.png`, OUTPUT_DIRECTORY), await renderIcon(page, icon))
}
await browser.close()
