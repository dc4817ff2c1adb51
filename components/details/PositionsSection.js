import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { formatInstant } from '../../localization/detailsText'
import { AppText } from '../ui/AppText'
import { Section } from '../ui/Section'
import { ALTITUDE_CURVES_HEIGHT, BODY_COLORS, drawAltitudeCurves } from './drawAltitudeCurves'
import { PanelDrawing } from './PanelDrawing'
import { TableHeader, TableRow } from './Table'

function PositionTable({ title, instant }) {
  const { t, formatAngle } = useFormatters()
  const columns = [
    { title: t('details.positions.altitude'), widthClass: 'w-[28%]' },
    { title: t('details.positions.azimuth'), widthClass: 'w-[28%]' },
  ]
  return (
    <View className='pb-2 pt-1'>
      <TableHeader title={title} columns={columns} />
      {Object.entries(BODY_COLORS).map(([body, color]) => (
        <TableRow
          key={body}
          columns={columns}
          cells={[
            { value: formatAngle(instant[body].altitudeDeg, 2) },
            { value: formatAngle(instant[body].azimuthDeg, 2) },
          ]}
          name={t(`details.bodies.${body}`)}
          leading={
            <View className='flex-row items-center gap-2'>
              <View className='h-2 w-2 rounded-full' style={{ backgroundColor: color }} />
              <AppText>{t(`details.bodies.${body}`)}</AppText>
            </View>
          }
        />
      ))}
    </View>
  )
}

/** The altitude and azimuth of the Sun and the Moon at sunset and at best time. */
export function PositionsSection({ details }) {
  const formatters = useFormatters()
  const { t, formatEveningTime } = formatters
  const { place, evening, instants, altitudeCurves } = details

  return (
    <Section title={t('details.positions.title')} hint={t('details.positions.hint')}>
      <PanelDrawing
        draw={drawAltitudeCurves}
        subject={details}
        height={ALTITUDE_CURVES_HEIGHT}
        label={t('details.positions.picture', {
          startTime: formatEveningTime(altitudeCurves[0].timeMs, place.timeZone, evening.date),
          endTime: formatEveningTime(altitudeCurves.at(-1).timeMs, place.timeZone, evening.date),
        })}
      />
      {instants.map((instant) => (
        <PositionTable
          key={instant.event}
          title={formatInstant(instant, place.timeZone, evening.date, formatters)}
          instant={instant}
        />
      ))}
    </Section>
  )
}
