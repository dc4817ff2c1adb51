import { FilterMode, MipmapMode, processUniforms, Skia, TileMode } from '@shopify/react-native-skia'
import { acosDeg, cosDeg, RADIANS_PER_DEGREE, sinDeg } from '../../astronomy/angles'
import { MIN_CRESCENT_ILLUM_PCT } from '../../utils/phasePath'
import { createShaderPaint } from '../drawing/paints'
import { MOON_SHADER_SOURCE } from './moonShader'

/** In points. A day-old crescent is narrower than this at any size that fits a phone. */
const MIN_CRESCENT_WIDTH = 5

// As a photographer would, a thin crescent is given a longer exposure.
const BASE_EXPOSURE = 1.3
const CRESCENT_EXPOSURE_GAIN = 1.1
const CRESCENT_EXPOSURE_DECAY_PCT = 10

// Brightness of the night side at full moon and at new moon, when the Earth is full.
const MIN_EARTHSHINE = 0.05
const MAX_EARTHSHINE = 0.22

const moonEffect = Skia.RuntimeEffect.Make(MOON_SHADER_SOURCE)

/** The true phase angle, or a smaller one where that keeps a thin crescent legible. */
function computeDrawnPhaseAngleDeg({ phaseAngleDeg, illumPct }, radius) {
  if (illumPct < MIN_CRESCENT_ILLUM_PCT) return phaseAngleDeg
  return Math.min(phaseAngleDeg, acosDeg(MIN_CRESCENT_WIDTH / radius - 1))
}

/** A shader that reads `image` at coordinates from 0 to 1. */
function createMapShader(image) {
  const matrix = Skia.Matrix().scale(1 / image.width(), 1 / image.height())
  return image.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
    matrix
  )
}

/**
 * Fills a square of `size` points at the origin with the Moon of `appearance`, a result of
 * `computeMoonAppearance`. `pixelRatio` is the number of pixels per point.
 */
export function drawShadedMoon(canvas, { albedoMap, appearance, size, pixelRatio }) {
  const { illumPct, brightLimbDeg, northPoleDeg, librationLonDeg, librationLatDeg } = appearance
  const radius = size / 2
  const phaseAngleDeg = computeDrawnPhaseAngleDeg(appearance, radius)
  const uniforms = {
    radius,
    pixelSize: 1 / pixelRatio,
    sunDirection: [
      sinDeg(phaseAngleDeg) * sinDeg(brightLimbDeg),
      sinDeg(phaseAngleDeg) * cosDeg(brightLimbDeg),
      cosDeg(phaseAngleDeg),
    ],
    northPoleAngle: northPoleDeg * RADIANS_PER_DEGREE,
    libration: [librationLonDeg * RADIANS_PER_DEGREE, librationLatDeg * RADIANS_PER_DEGREE],
    exposure:
      BASE_EXPOSURE + CRESCENT_EXPOSURE_GAIN * Math.exp(-illumPct / CRESCENT_EXPOSURE_DECAY_PCT),
    earthshine: MAX_EARTHSHINE - ((MAX_EARTHSHINE - MIN_EARTHSHINE) * illumPct) / 100,
  }
  const shader = moonEffect.makeShaderWithChildren(processUniforms(moonEffect, uniforms), [
    createMapShader(albedoMap),
  ])
  canvas.drawRect(Skia.XYWHRect(0, 0, size, size), createShaderPaint(shader))
}
