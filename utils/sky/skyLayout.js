// Where each part of Sky's overlay goes in one frame, in the level frame of `projection.js`.
// It runs on the UI thread for every sensor sample, and does not depend on Skia.
import { RADIANS_PER_DEGREE } from '../../astronomy/angles'
import { clamp } from '../clamp'
import { MAX_ALIGNED_OFFSET_DEG } from './alignment'
import { HORIZON_LABEL_OFFSET, layoutCompass } from './compassLayout'
import { createLabelBox, removeOverlappingBoxes } from '../labelLayout'
import {
  convertToRadians,
  convertToScreenAxes,
  createProjection,
  projectAltitude,
  projectPosition,
} from './projection'

export const MOON_RADIUS = 14
export const SUN_RADIUS = 11
export const PLANET_RADIUS = 6

/** From the Moon's ring to the centre of the phase that is drawn beside it over the camera image. */
const PHASE_OFFSET = 44
const LABEL_GAP = 8
const MIN_ARROW_DISTANCE = 48
const MAX_ARROW_DISTANCE = 80
const ARROW_RADIUS = 16
const GLOW_ALTITUDE_DEG = 38
const ZENITH_PROBE_DEG = 0.01

/** Clockwise from the top of the level frame. */
function computeBearingDeg(dx, dy) {
  'worklet'
  return Math.atan2(dx, -dy) / RADIANS_PER_DEGREE
}

/** Returns `{ x, y }`, or null when `position` is null or beside or behind the camera. */
function projectMarker(projection, position) {
  'worklet'
  return position && projectPosition(projection, position.azimuthDeg, position.altitudeDeg)
}

/** The two ends of each segment of `track` that is in front of the camera. */
function layoutTrack(projection, track) {
  'worklet'
  const segmentEnds = []
  let previousPoint = null
  for (const position of track) {
    const point = projectMarker(projection, position)
    if (previousPoint && point) segmentEnds.push(previousPoint, point)
    previousPoint = point
  }
  return segmentEnds
}

function computeCrosshairRadius({ focalLength }) {
  'worklet'
  return focalLength * Math.tan(convertToRadians(MAX_ALIGNED_OFFSET_DEG))
}

/** `side` is 1 when the phase and the label are on the Moon's right, and −1 at the right edge. */
function layoutMoon(projection, moon, label, isOverCamera) {
  'worklet'
  const point = projectMarker(projection, moon)
  const probe = projectPosition(projection, moon.azimuthDeg, moon.altitudeDeg + ZENITH_PROBE_DEG)
  if (!point || !probe) return null

  const phaseOffset = isOverCamera ? PHASE_OFFSET : 0
  const crosshairRadius = computeCrosshairRadius(projection)
  // The label of a Moon inside the crosshair's ring starts outside that ring.
  const isInRing = Math.hypot(point.x, point.y) <= crosshairRadius
  const ringClearance = isInRing ? crosshairRadius - point.x : 0
  const labelOffset = Math.max(phaseOffset + MOON_RADIUS, ringClearance) + LABEL_GAP
  const side = point.x + labelOffset + label.width > projection.halfWidth ? -1 : 1
  // Away from the centre of a perspective view, the direction of the zenith leans inwards.
  const zenithDeg = computeBearingDeg(probe.x - point.x, probe.y - point.y)
  return {
    x: point.x,
    y: point.y,
    phaseX: point.x + side * phaseOffset,
    brightLimbDeg: zenithDeg + moon.brightLimbDeg,
    labelBox: createLabelBox(label, point.x + side * labelOffset, point.y, (1 - side) / 2, 0.5),
  }
}

/** False beyond the edges, and behind the controls that cover `topInset` and `bottomInset`. */
function isPointInView(projection, viewport, point) {
  'worklet'
  const { x, y } = convertToScreenAxes(projection, point)
  return (
    Math.abs(x) <= viewport.width / 2 &&
    y >= viewport.topInset - viewport.height / 2 &&
    y <= viewport.height / 2 - viewport.bottomInset
  )
}

/**
 * The arrow follows the turn and the tilt of the feedback text. The great circle would lead over
 * the user's head to a Moon behind them.
 */
function layoutArrow({ pose, rightDeg, upDeg }, { height, topInset, bottomInset }) {
  'worklet'
  const freeDistance = height / 2 - Math.max(topInset, bottomInset) - 2 * ARROW_RADIUS
  const distance = clamp(freeDistance, MIN_ARROW_DISTANCE, MAX_ARROW_DISTANCE)
  const meanAltitude = convertToRadians(pose.altitudeDeg + upDeg / 2)
  const bearingDeg = computeBearingDeg(rightDeg * Math.abs(Math.cos(meanAltitude)), -upDeg)
  const bearing = convertToRadians(bearingDeg)
  return {
    x: distance * Math.sin(bearing),
    y: -distance * Math.cos(bearing),
    bearingDeg,
  }
}

function createMarkerBox({ x, y }, radius) {
  'worklet'
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius }
}

function createSideLabelBox(label, { x, y }, radius) {
  'worklet'
  return createLabelBox(label, x + radius + LABEL_GAP / 2, y, 0, 0.5)
}

/** A label that an edge cuts could be misread: 235° as 35°. */
function isBoxInView(projection, viewport, { x, y, width, height }) {
  'worklet'
  return (
    isPointInView(projection, viewport, { x, y }) &&
    isPointInView(projection, viewport, { x: x + width, y: y + height })
  )
}

/**
 * The Moon's label always shows, on the arrow if there is one. Then come the Sun, the sunset point,
 * the planets and the compass.
 */
function layoutLabels(labels, { moon, sun, sunsetPoint, planets, arrow }, compassBoxes, isInView) {
  'worklet'
  const moonLabelBox = arrow
    ? createLabelBox(labels.moon, arrow.x, arrow.y + ARROW_RADIUS, 0.5, 0)
    : moon.labelBox
  const boxes = [
    sun && createSideLabelBox(labels.sun, sun, SUN_RADIUS),
    sunsetPoint &&
      createLabelBox(labels.sunset, sunsetPoint.x, sunsetPoint.y + HORIZON_LABEL_OFFSET, 0.5, 0),
  ]
    .concat(planets.map((point) => createSideLabelBox(labels[point.planet], point, PLANET_RADIUS)))
    .concat(compassBoxes)
  const obstacles = [
    moonLabelBox,
    moon && createMarkerBox(moon, MOON_RADIUS),
    moon && createMarkerBox({ x: moon.phaseX, y: moon.y }, MOON_RADIUS),
    arrow && createMarkerBox(arrow, ARROW_RADIUS),
  ]
  const visibleBoxes = boxes.filter((box) => box && isInView(box))
  return removeOverlappingBoxes(visibleBoxes, obstacles.filter(Boolean)).concat(moonLabelBox)
}

/**
 * `aim` comes from `computeAim` and `scene` from `computeSkyScene`. `viewport` is `{ width, height,
 * fovDeg, topInset, bottomInset }`, and each of `labels` has a `width` and a `height`. A marker that
 * is not to be drawn is null.
 */
export function layoutSky(aim, { scene, viewport, labels, isOverCamera }) {
  'worklet'
  const projection = createProjection(aim.pose, viewport)
  const horizonY = projectAltitude(projection, 0)
  const compass = layoutCompass(projection, horizonY, labels.compass)
  const moon = layoutMoon(projection, scene.moon, labels.moon, isOverCamera)
  const isMoonInView = moon !== null && isPointInView(projection, viewport, moon)

  const markers = {
    moon,
    sun: scene.sun.isUp ? projectMarker(projection, scene.sun) : null,
    sunsetPoint: projectMarker(projection, scene.sunsetPoint),
    planets: scene.planets.flatMap((position) => {
      const point = projectMarker(projection, position)
      return point ? [{ planet: position.planet, x: point.x, y: point.y }] : []
    }),
    arrow: isMoonInView ? null : layoutArrow(aim, viewport),
  }

  return {
    markers,
    focalLength: projection.focalLength,
    horizonY,
    glowTopY: projectAltitude(projection, GLOW_ALTITUDE_DEG),
    sunGlowCenter: projectPosition(projection, scene.sun.azimuthDeg, 0),
    crosshairRadius: computeCrosshairRadius(projection),
    ticks: compass.ticks,
    trackSegmentEnds: layoutTrack(projection, scene.track),
    labelBoxes: layoutLabels(labels, markers, compass.labelBoxes, (box) =>
      isBoxInView(projection, viewport, box)
    ),
  }
}
