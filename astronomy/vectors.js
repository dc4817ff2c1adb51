// Operations on `{ x, y, z }` vectors.
import { acosDeg } from './angles'

export function dot(a, b) {
  return a.x * b.x + a.y * b.y + a.z * b.z
}

export function cross(a, b) {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x }
}

export function subtract(a, b) {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z }
}

export function computeLength(vector) {
  return Math.sqrt(dot(vector, vector))
}

export function computeAngleBetweenDeg(a, b) {
  return acosDeg(dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b)))
}
