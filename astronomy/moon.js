// The lunar series of Meeus, Astronomical Algorithms, chapter 47, in its notation: D is the mean
// elongation, M and M′ the mean anomalies of Sun and Moon, F the argument of latitude and L′ the
// mean longitude.
import { RADIANS_PER_DEGREE } from './angles'
import { evaluatePolynomial } from './polynomial'
import { LATITUDE_ROWS, LONGITUDE_DISTANCE_ROWS } from './tables/moonTerms'
import { METRES_PER_KM } from './units'

export const MOON_RADIUS_KM = 1737.4

const MEAN_DISTANCE_KM = 385000.56
const MICRODEGREES_PER_DEGREE = 1e6

// Polynomials in centuries, in degrees. Their quartic terms stay below 0.001″ until 2100.
const L_PRIME = [218.3164477, 481267.88123421, -0.0015786, 1 / 538841]
const D = [297.8501921, 445267.1114034, -0.0018819, 1 / 545868]
const M = [357.5291092, 35999.0502909, -0.0001536]
const M_PRIME = [134.9633964, 477198.8675055, 0.0087414, 1 / 69699]
const F = [93.272095, 483202.0175233, -0.0036539]
const A1 = [119.75, 131.849]
const A2 = [53.09, 479264.29]
const A3 = [313.45, 481266.484]

/** The eccentricity of the Earth's orbit relative to J2000, which scales the terms in M. */
const ECCENTRICITY_RATIO = [1, -0.002516, -0.0000074]

function parseTerm([d, m, mPrime, f, sineAmplitude, cosineAmplitude = 0]) {
  return { d, m, mPrime, f, sineAmplitude, cosineAmplitude, eccentricityPower: Math.abs(m) }
}

const LONGITUDE_DISTANCE_TERMS = LONGITUDE_DISTANCE_ROWS.map(parseTerm)
const LATITUDE_TERMS = LATITUDE_ROWS.map(parseTerm)

function evaluateAngleRad(polynomial, centuries) {
  return (evaluatePolynomial(polynomial, centuries) % 360) * RADIANS_PER_DEGREE
}

/** The fundamental arguments, in radians. */
export function computeLunarArguments(centuries) {
  const eccentricityRatio = evaluatePolynomial(ECCENTRICITY_RATIO, centuries)
  return {
    lPrime: evaluateAngleRad(L_PRIME, centuries),
    d: evaluateAngleRad(D, centuries),
    m: evaluateAngleRad(M, centuries),
    mPrime: evaluateAngleRad(M_PRIME, centuries),
    f: evaluateAngleRad(F, centuries),
    a1: evaluateAngleRad(A1, centuries),
    a2: evaluateAngleRad(A2, centuries),
    a3: evaluateAngleRad(A3, centuries),
    eccentricityFactors: [1, eccentricityRatio, eccentricityRatio * eccentricityRatio],
  }
}

function sumSeries(terms, { d, m, mPrime, f, eccentricityFactors }) {
  let sineSum = 0
  let cosineSum = 0
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index]
    const angle = term.d * d + term.m * m + term.mPrime * mPrime + term.f * f
    const factor = eccentricityFactors[term.eccentricityPower]
    sineSum += factor * term.sineAmplitude * Math.sin(angle)
    if (term.cosineAmplitude !== 0) cosineSum += factor * term.cosineAmplitude * Math.cos(angle)
  }
  return { sineSum, cosineSum }
}

/** The part of `computeMoonEcliptic` that a phase search needs. */
export function computeMoonLongitudeAndDistance(lunarArguments) {
  const { lPrime, f, a1, a2 } = lunarArguments
  const { sineSum, cosineSum } = sumSeries(LONGITUDE_DISTANCE_TERMS, lunarArguments)
  const additiveSum = 3958 * Math.sin(a1) + 1962 * Math.sin(lPrime - f) + 318 * Math.sin(a2)
  return {
    longitudeDeg: lPrime / RADIANS_PER_DEGREE + (sineSum + additiveSum) / MICRODEGREES_PER_DEGREE,
    distanceKm: MEAN_DISTANCE_KM + cosineSum / METRES_PER_KM,
  }
}

function computeMoonLatitudeDeg(lunarArguments) {
  const { lPrime, mPrime, f, a1, a3 } = lunarArguments
  const additiveSum =
    -2235 * Math.sin(lPrime) +
    382 * Math.sin(a3) +
    175 * Math.sin(a1 - f) +
    175 * Math.sin(a1 + f) +
    127 * Math.sin(lPrime - mPrime) -
    115 * Math.sin(lPrime + mPrime)
  return (sumSeries(LATITUDE_TERMS, lunarArguments).sineSum + additiveSum) / MICRODEGREES_PER_DEGREE
}

/**
 * Geocentric Moon on the mean ecliptic and equinox of date, with light time. About 10″ in
 * longitude and 4″ in latitude, from 1900 to 2100.
 */
export function computeMoonEcliptic(centuries) {
  const lunarArguments = computeLunarArguments(centuries)
  const { longitudeDeg, distanceKm } = computeMoonLongitudeAndDistance(lunarArguments)
  return { longitudeDeg, latitudeDeg: computeMoonLatitudeDeg(lunarArguments), distanceKm }
}
