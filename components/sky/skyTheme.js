import { colors } from '../theme'

/** Top to bottom, behind the glow. The live view and a capture draw it with different libraries. */
export const SKY_BACKGROUND_COLORS = ['#030512', '#0a1024']

/** The opacity of each twilight colour, zenith first: dimmed, to spare the eye's adaptation. */
export const GLOW_OPACITIES = [0, 0.5, 0.5, 0.52, 0.52, 0.52]

export const STATUS_COLORS = { aligned: colors.accentText, close: colors.warning, far: colors.text }
