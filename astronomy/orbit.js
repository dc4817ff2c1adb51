// Unperturbed motion on a Keplerian ellipse.
import { cosDeg, RADIANS_PER_DEGREE, sinDeg } from './angles'
import { evaluatePolynomial } from './polynomial'

/** Each pass multiplies the error by the eccentricity at most: under 0.2″ remain for Mercury. */
const KEPLER_ITERATION_COUNT = 8

/** Solves Kepler's equation M = E − e sin E for the eccentric anomaly E. */
function solveKeplerDeg(meanAnomalyDeg, eccentricity) {
  let anomalyDeg = meanAnomalyDeg
  for (let iteration = 0; iteration < KEPLER_ITERATION_COUNT; iteration++) {
    anomalyDeg = meanAnomalyDeg + (eccentricity * sinDeg(anomalyDeg)) / RADIANS_PER_DEGREE
  }
  return anomalyDeg
}

function rotateAboutZ({ x, y, z }, angleDeg) {
  const [sine, cosine] = [sinDeg(angleDeg), cosDeg(angleDeg)]
  return { x: x * cosine - y * sine, y: x * sine + y * cosine, z }
}

/** The heliocentric vector, in au on the ecliptic of J2000, for an entry of PLANET_ELEMENTS. */
export function computeHeliocentricVector(elements, centuries) {
  const axisAu = evaluatePolynomial(elements.semiMajorAxisAu, centuries)
  const eccentricity = evaluatePolynomial(elements.eccentricity, centuries)
  const inclinationDeg = evaluatePolynomial(elements.inclinationDeg, centuries)
  const meanLongitudeDeg = evaluatePolynomial(elements.meanLongitudeDeg, centuries)
  const perihelionDeg = evaluatePolynomial(elements.perihelionLongitudeDeg, centuries)
  const nodeDeg = evaluatePolynomial(elements.nodeLongitudeDeg, centuries)

  const anomalyDeg = solveKeplerDeg(meanLongitudeDeg - perihelionDeg, eccentricity)
  const fromPerihelion = {
    x: axisAu * (cosDeg(anomalyDeg) - eccentricity),
    y: axisAu * Math.sqrt(1 - eccentricity * eccentricity) * sinDeg(anomalyDeg),
    z: 0,
  }
  const { x, y } = rotateAboutZ(fromPerihelion, perihelionDeg - nodeDeg)
  return rotateAboutZ({ x, y: y * cosDeg(inclinationDeg), z: y * sinDeg(inclinationDeg) }, nodeDeg)
}
