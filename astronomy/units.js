export const METRES_PER_KM = 1000
