// The form holds, for 'lat' and for 'lon', a field `{ text, sign }`. `sign` is that of the N/S or
// E/W control, for keyboards without a minus key; a sign or hemisphere in `text` overrides it.
import { readCoordinates } from '../../utils/coordinates'
import { roundCoordinate } from '../../utils/rounding'
import { readAngle } from '../../utils/typedAngles'

function createField(angleDeg) {
  const text = String(roundCoordinate(Math.abs(angleDeg)))
  return { text, sign: angleDeg < 0 ? -1 : 1 }
}

/** `position` is null for an empty form. */
export function createCoordinateFields(position) {
  if (!position) return { lat: { text: '', sign: 1 }, lon: { text: '', sign: 1 } }
  return { lat: createField(position.lat), lon: createField(position.lon) }
}

/** The sign that the field's control shows. */
export function getFieldSign(fields, axis, language) {
  const { angleDeg, hasSign } = readAngle(fields[axis].text, axis, language)
  return hasSign && angleDeg !== 0 ? Math.sign(angleDeg) : fields[axis].sign
}

/** A whole position pasted into either field fills both. */
export function changeFieldText(fields, axis, text, language) {
  const previousText = fields[axis].text
  const isTyping = text.slice(0, -1) === previousText || previousText.slice(0, -1) === text
  // '21.4 39.8' has the form of degrees and minutes, except that its degrees have a fraction.
  const { error } = readAngle(text, axis, language)
  const isOneAngle = error !== 'notOneNumber' && error !== 'fractionNotLast'
  const position = isTyping || isOneAngle ? null : readCoordinates(text, language).position
  return position
    ? createCoordinateFields(position)
    : { ...fields, [axis]: { ...fields[axis], text } }
}

/** Also removes a sign or hemisphere from the text, which would override the control. */
export function changeFieldSign(fields, axis, sign, language) {
  const { angleDeg, hasSign } = readAngle(fields[axis].text, axis, language)
  const { text } = hasSign ? createField(angleDeg) : fields[axis]
  return { ...fields, [axis]: { text, sign } }
}

/** Returns `{ position }`, or `{ errors }` with the cause for each refused axis. */
export function readCoordinateFields(fields, language) {
  const [lat, lon] = ['lat', 'lon'].map((axis) => {
    const { angleDeg, hasSign, error } = readAngle(fields[axis].text, axis, language)
    return { angleDeg: hasSign || angleDeg === 0 ? angleDeg : angleDeg * fields[axis].sign, error }
  })
  if (lat.error || lon.error) return { errors: { lat: lat.error, lon: lon.error } }
  return { position: { lat: lat.angleDeg, lon: lon.angleDeg } }
}
