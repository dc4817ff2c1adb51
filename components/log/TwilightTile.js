import { LinearGradient } from 'expo-linear-gradient'
import { computeSkyColors } from '../drawing/skyColors'
import { SKY_STOP_POSITIONS } from '../theme'
import { PhaseGlyph } from '../ui/PhaseGlyph'

const TWILIGHT_COLORS = computeSkyColors(-5)
const MOON_SIZE_FRACTION = 0.46
const CORNER_RADIUS_FRACTION = 0.22

/** A decorative square of twilight, `size` points wide, with the Moon in the given phase. */
export function TwilightTile({ size, illumPct, brightLimbDeg }) {
  return (
    <LinearGradient
      colors={TWILIGHT_COLORS}
      locations={SKY_STOP_POSITIONS}
      style={{
        width: size,
        height: size,
        borderRadius: size * CORNER_RADIUS_FRACTION,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <PhaseGlyph
        size={size * MOON_SIZE_FRACTION}
        illumPct={illumPct}
        brightLimbDeg={brightLimbDeg}
      />
    </LinearGradient>
  )
}
