// Writes assets/geodata/land.json: Natural Earth's 1:50m land (public domain), simplified, as one
// SVG path in which x is the longitude and y the negated latitude.
import { readFileSync, writeFileSync } from 'node:fs'
import { geoEquirectangular, geoPath } from 'd3-geo'
import { feature } from 'topojson-client'

const SOURCE_URL = new URL(import.meta.resolve('world-atlas/land-50m.json'))
const OUTPUT_URL = new URL('../../assets/geodata/land.json', import.meta.url)
const UNITS_PER_DEGREE = 25
const TOLERANCE_UNITS = 1.2

/** d3 cuts the polygons at the antimeridian and closes Antarctica along the pole. */
function projectRings(land) {
  const rings = []
  const projection = geoEquirectangular()
    .scale((UNITS_PER_DEGREE * 180) / Math.PI)
    .translate([0, 0])
    .precision(0)
  geoPath(projection, {
    moveTo: (x, y) => rings.push([[x, y]]),
    lineTo: (x, y) => rings.at(-1).push([x, y]),
    closePath: () => {},
  })(land)
  return rings
}

function computeDistanceToLine([x, y], [startX, startY], [endX, endY]) {
  const doubleArea = (endX - startX) * (y - startY) - (endY - startY) * (x - startX)
  return Math.abs(doubleArea) / Math.hypot(endX - startX, endY - startY)
}

/** The Ramer–Douglas–Peucker algorithm. */
function simplifyLine(points) {
  const [start, end] = [points[0], points.at(-1)]
  const distances = points.map((point) => computeDistanceToLine(point, start, end))
  const maxDistance = Math.max(...distances)
  if (!(maxDistance > TOLERANCE_UNITS)) return [start, end]
  const splitIndex = distances.indexOf(maxDistance)
  return [
    ...simplifyLine(points.slice(0, splitIndex + 1)).slice(0, -1),
    ...simplifyLine(points.slice(splitIndex)),
  ]
}

/** Simplifies each third by itself, so that a small island remains at least a triangle. */
function simplifyRing(ring) {
  const closedRing = [...ring, ring[0]]
  const getSplitIndex = (third) => Math.round((third * ring.length) / 3)
  return [0, 1, 2].flatMap((third) =>
    simplifyLine(closedRing.slice(getSplitIndex(third), getSplitIndex(third + 1) + 1)).slice(0, -1)
  )
}

function formatRing(ring) {
  const points = ring.map((point) => point.map(Math.round))
  const steps = points.slice(1).map(([x, y], index) => [x - points[index][0], y - points[index][1]])
  return `M${points[0].join(' ')}l${steps.flat().join(' ')}z`.replaceAll(' -', '-')
}

const topology = JSON.parse(readFileSync(SOURCE_URL, 'utf8'))
const rings = projectRings(feature(topology, topology.objects.land)).map(simplifyRing)
const path = rings.map(formatRing).join('')
writeFileSync(OUTPUT_URL, `${JSON.stringify({ unitsPerDegree: UNITS_PER_DEGREE, path })}\n`)
console.log(`land.json: ${rings.length} rings, ${rings.flat().length} points`)
