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

function FigureRow({ id, values }) {
  const { t } = useFormatters()
  return (
    <View accessible testID={`figure-${id}`} className='gap-1 px-4 py-3'>
      <AppText weight='semibold'>{t(`details.figures.${id}.name`)}</AppText>
      <View className='flex-row flex-wrap'>
        {values.map(({ text, frame }, index) => (
          <View
            key={frame}
            className='min-w-[50%] flex-row flex-wrap items-baseline gap-x-1.5 pe-2'
          >
            <AppText
              variant='heading'
              weight={index === 0 ? 'semibold' : 'regular'}
              color={index === 0 ? ARC_COLORS[id] : colors.textSoft}
            >
              {text}
            </AppText>
            <AppText variant='hint' color={colors.textSoft}>
              {t(`details.frames.${frame}`)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant='hint'>{t(`details.figures.${id}.explanation`)}</AppText>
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
