import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { formatInstant, listFigures } from '../../localization/detailsText'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Section } from '../ui/Section'
import {
  ARC_COLORS,
  ARC_TRIANGLE_HEIGHT,
  drawArcTriangle,
  MAX_TRIANGLE_ELONGATION_DEG,
} from './drawArcTriangle'
import { PanelDrawing } from './PanelDrawing'

function FigureRow({ id, value, frame, alternative }) {
  const { t } = useFormatters()
  return (
    <View accessible testID={`figure-${id}`} className='gap-1 px-4 py-3'>
      <View className='flex-row flex-wrap items-baseline justify-between gap-x-3'>
        <AppText weight='semibold' className='max-w-full'>
          {t(`details.figures.${id}.name`)}
        </AppText>
        <AppText variant='heading' isTabular color={ARC_COLORS[id]}>
          {value}
        </AppText>
      </View>
      <AppText variant='hint'>{t(`details.figures.${id}.explanation`)}</AppText>
      <View className='flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-0.5'>
        <View className='max-w-full rounded-chip bg-control px-2 py-0.5'>
          <AppText variant='hint' color={colors.textSoft}>
            {frame}
          </AppText>
        </View>
        {alternative && <AppText variant='hint'>{alternative}</AppText>}
      </View>
    </View>
  )
}

/** The quantities that criteria are written in, at best time if there is one. */
export function FiguresSection({ details }) {
  const formatters = useFormatters()
  const { t, formatAngle } = formatters
  const { place, evening, instants } = details
  const instant = instants.at(-1)
  const { arclDeg, arcvDeg, dazDeg } = instant.geocentric

  return (
    <Section
      title={t('details.figures.title', {
        instant: formatInstant(instant, place.timeZone, evening.date, formatters),
      })}
      hint={t('details.frames.explanation')}
    >
      {arclDeg <= MAX_TRIANGLE_ELONGATION_DEG && (
        <PanelDrawing
          draw={drawArcTriangle}
          subject={details}
          height={ARC_TRIANGLE_HEIGHT}
          label={t('details.figures.picture', {
            arcl: formatAngle(arclDeg),
            arcv: formatAngle(arcvDeg),
            daz: formatAngle(dazDeg),
          })}
        />
      )}
      {listFigures(evening, instant, formatters).map((figure) => (
        <FigureRow key={figure.id} {...figure} />
      ))}
    </Section>
  )
}
