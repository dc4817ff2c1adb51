import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { formatStepDirection } from '../../localization/detailsText'
import { applyOpacity, colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Section } from '../ui/Section'
import { drawViewingPath, VIEWING_PATH_HEIGHT } from './drawViewingPath'
import { PanelDrawing } from './PanelDrawing'
import { TableHeader, TableRow } from './Table'

const BEST_TIME_SURFACE_COLOR = applyOpacity(colors.accent, 0.1)

function StepRow({ step, columns, timeZone, date }) {
  const formatters = useFormatters()
  const { t, formatTime, formatDayShift, formatAngle, formatAzimuth } = formatters
  const isBestTime = step.event === 'bestTime'
  const color = isBestTime ? colors.accentText : colors.text
  const time = formatTime(step.timeMs, timeZone)
  const notes = [
    step.event && t(`details.events.${step.event}`),
    formatDayShift(step.timeMs, timeZone, date),
  ].filter(Boolean)
  const cells = [
    { value: step.event === 'moonset' ? t('details.horizon') : formatAngle(step.altitudeDeg) },
    {
      value: formatStepDirection(step, formatters),
      note: t('details.steps.bearing', { azimuth: formatAzimuth(step.azimuthDeg) }),
    },
  ]

  return (
    <TableRow
      columns={columns}
      cells={cells}
      color={color}
      surfaceColor={isBestTime ? BEST_TIME_SURFACE_COLOR : undefined}
      name={formatters.formatList([time, ...notes])}
      leading={
        <>
          <AppText isTabular weight='semibold' color={color}>
            {time}
          </AppText>
          {notes.map((note) => (
            <AppText key={note} variant='hint'>
              {note}
            </AppText>
          ))}
        </>
      }
    />
  )
}

/** Where to look at steps from sunset to moonset, relative to the sunset point. */
export function ViewingSection({ details }) {
  const { t, formatEveningTime, formatAzimuth, formatCompassPointName } = useFormatters()
  const { steps, sunsetAzimuthDeg } = details.viewing
  const { timeZone } = details.place
  const { date } = details.evening
  const columns = [
    { title: t('details.positions.altitude'), widthClass: 'w-1/4' },
    { title: t('details.steps.direction'), widthClass: 'w-[44%]' },
  ]

  return (
    <Section
      title={t('details.steps.title')}
      hint={t('details.steps.hint', {
        azimuth: formatAzimuth(sunsetAzimuthDeg),
        compassPoint: formatCompassPointName(sunsetAzimuthDeg),
      })}
    >
      <PanelDrawing
        draw={drawViewingPath}
        subject={details}
        height={VIEWING_PATH_HEIGHT}
        label={t('details.steps.picture', {
          startTime: formatEveningTime(steps[0].timeMs, timeZone, date),
          endTime: formatEveningTime(steps.at(-1).timeMs, timeZone, date),
        })}
      />
      <View className='pb-2 pt-1'>
        <TableHeader title={t('details.steps.time')} columns={columns} />
        {steps.map((step) => (
          <StepRow
            key={step.event ?? step.timeMs}
            step={step}
            columns={columns}
            timeZone={timeZone}
            date={date}
          />
        ))}
      </View>
    </Section>
  )
}
