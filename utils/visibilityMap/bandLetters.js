// Where the letters of the visibility map go: deep inside their band, and more of them on zoom.

/** Each band gets at most one letter in each square tile of this size. */
const TILE_SIZE_DEG = 20

// In points on screen: from a letter's centre to the edge of its band, for the band's first letter
// and for each further one, and from a letter to the next of its band.
const MIN_FIRST_CLEARANCE = 3.5
const MIN_REPEAT_CLEARANCE = 8
const MIN_SPACING = 125

/**
 * One pass of a city-block distance transform. Lowers each cell of `distances` to one more than
 * its predecessors in the same band, `direction` being 1 from the south-west or −1 from the
 * north-east.
 */
function* propagateDistances(distances, categories, direction) {
  const listIndexes = (array) => (direction > 0 ? [...array.keys()] : [...array.keys()].reverse())
  const columns = listIndexes(categories[0])
  for (const row of listIndexes(categories)) {
    yield
    for (const column of columns) {
      const category = categories[row][column]
      const previousRow = row - direction
      const previousColumn = column - direction
      const isInterior =
        categories[previousRow]?.[column] === category &&
        categories[row][previousColumn] === category
      const distance = isInterior
        ? 1 + Math.min(distances[previousRow][column], distances[row][previousColumn])
        : 1
      distances[row][column] = Math.min(distances[row][column], distance)
    }
  }
}

/** Returns, for each cell, the number of steps to another band, the grid's edge or `markedPoint`. */
function* generateDistances({ latitudes, longitudes, stepDeg }, categories, markedPoint) {
  const distances = latitudes.map(() => longitudes.map(() => Infinity))
  const markedRow = distances[Math.round((markedPoint.lat - latitudes[0]) / stepDeg)]
  if (markedRow) markedRow[Math.round((markedPoint.lon - longitudes[0]) / stepDeg)] = 0
  yield* propagateDistances(distances, categories, 1)
  yield* propagateDistances(distances, categories, -1)
  return distances
}

/** Returns the deepest cell of each band in each tile. */
function* generateCandidates({ latitudes, longitudes, stepDeg }, categories, distances) {
  const tileColumns = longitudes.map((lon) => Math.floor(lon / TILE_SIZE_DEG))
  const candidates = new Map()
  for (const [row, lat] of latitudes.entries()) {
    yield
    const tileRow = Math.floor(lat / TILE_SIZE_DEG)
    categories[row].forEach((category, column) => {
      const clearanceDeg = (distances[row][column] - 0.5) * stepDeg
      const key = `${category} ${tileRow} ${tileColumns[column]}`
      if (category !== 'none' && clearanceDeg > (candidates.get(key)?.clearanceDeg ?? 0)) {
        candidates.set(key, { category, lat, lon: longitudes[column], clearanceDeg })
      }
    })
  }
  return [...candidates.values()]
}

/**
 * Returns `[{ category, lat, lon, minScale }]` for the grid of `categories`. A letter fits once the
 * map has `minScale` points to a degree. Yields after each short unit of work.
 */
export function* generateBandLetters(grid, categories, markedPoint) {
  const distances = yield* generateDistances(grid, categories, markedPoint)
  const candidates = yield* generateCandidates(grid, categories, distances)

  // Farthest-point order: each next letter is the one that fits at the lowest zoom.
  let pendingLetters = candidates.map((candidate) => ({
    ...candidate,
    minScale: MIN_FIRST_CLEARANCE / candidate.clearanceDeg,
  }))
  const letters = []
  while (pendingLetters.length > 0) {
    yield
    const next = pendingLetters.reduce((a, b) => (b.minScale < a.minScale ? b : a))
    letters.push(next)
    pendingLetters = pendingLetters.filter((letter) => letter !== next)
    for (const letter of pendingLetters.filter(({ category }) => category === next.category)) {
      const spacingDeg = Math.hypot(letter.lat - next.lat, letter.lon - next.lon)
      letter.minScale = Math.max(
        letter.minScale,
        MIN_REPEAT_CLEARANCE / letter.clearanceDeg,
        MIN_SPACING / spacingDeg
      )
    }
  }
  return letters
}
