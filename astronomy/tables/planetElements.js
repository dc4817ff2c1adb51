// E. M. Standish (JPL), Keplerian Elements for Approximate Positions of the Major Planets, on the
// ecliptic and equinox of J2000. Each element is [value at J2000, change per century].

export const PLANET_ELEMENTS = {
  mercury: {
    semiMajorAxisAu: [0.38709927, 0.00000037],
    eccentricity: [0.20563593, 0.00001906],
    inclinationDeg: [7.00497902, -0.00594749],
    meanLongitudeDeg: [252.2503235, 149472.67411175],
    perihelionLongitudeDeg: [77.45779628, 0.16047689],
    nodeLongitudeDeg: [48.33076593, -0.12534081],
  },
  venus: {
    semiMajorAxisAu: [0.72333566, 0.0000039],
    eccentricity: [0.00677672, -0.00004107],
    inclinationDeg: [3.39467605, -0.0007889],
    meanLongitudeDeg: [181.9790995, 58517.81538729],
    perihelionLongitudeDeg: [131.60246718, 0.00268329],
    nodeLongitudeDeg: [76.67984255, -0.27769418],
  },
  earth: {
    semiMajorAxisAu: [1.00000261, 0.00000562],
    eccentricity: [0.01671123, -0.00004392],
    inclinationDeg: [-0.00001531, -0.01294668],
    meanLongitudeDeg: [100.46457166, 35999.37244981],
    perihelionLongitudeDeg: [102.93768193, 0.32327364],
    nodeLongitudeDeg: [0, 0],
  },
}
