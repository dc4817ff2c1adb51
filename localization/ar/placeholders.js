// The placeholders of text that may be in any script. Without an isolate, a name such as
// 'Washington, D.C.' loses its last full stop to the Arabic sentence around it.
import { isolateFirstStrong } from '../bidi'

export const PLACE = isolateFirstStrong('{{place}}')
export const NAME = isolateFirstStrong('{{name}}')
export const UNKNOWN_TEXT = isolateFirstStrong('{{unknownText}}')
