import Svg, { Circle, Path } from 'react-native-svg'
import { createPhasePath } from '../../utils/phasePath'
import { colors } from '../theme'

/** A small decorative Moon. It is SVG, so that a grid of them creates no Skia canvas. */
export function PhaseGlyph({ illumPct, brightLimbDeg, size = 20 }) {
  const radius = size / 2
  return (
    <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`} aria-hidden>
      <Circle r={radius} fill={colors.moonDark} />
      <Path
        d={createPhasePath(radius, illumPct)}
        fill={colors.moonLit}
        transform={`rotate(${brightLimbDeg})`}
      />
    </Svg>
  )
}
