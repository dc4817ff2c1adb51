import { Text, View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { describeCalendarDay, formatCellDates } from '../../localization/calendarText'
import { isVisibleCategory } from '../../utils/evening'
import { LATIN_FAMILIES } from '../fonts'
import { applyOpacity, categoryColors, colors } from '../theme'
import { AppText } from '../ui/AppText'
import { PhaseGlyph } from '../ui/PhaseGlyph'
import { Touchable } from '../ui/Touchable'
import { calendarColors } from './calendarColors'

const GLYPH_SIZE = 18
const LETTER_STYLE = { color: colors.background, fontFamily: LATIN_FAMILIES.semibold, fontSize: 11 }

/** Marks that can coincide each use their own part of the cell: fill, border, number and corner. */
function getSurfaceStyle({ evening, isFirstCrescent }, isPlanDate) {
  const crescentColor = isFirstCrescent ? categoryColors[evening.category] : null
  const restingColor = crescentColor ? applyOpacity(crescentColor, 0.14) : calendarColors.cell
  return {
    backgroundColor: isPlanDate ? calendarColors.planDateCell : restingColor,
    borderColor: crescentColor ?? 'transparent',
  }
}

function CategoryMark({ category, isFirstCrescent }) {
  const style = { backgroundColor: categoryColors[category] }
  if (!isFirstCrescent) {
    return (
      <View
        testID='visible-evening-dot'
        className='absolute end-1 top-1 h-[5px] w-[5px] rounded-full'
        style={style}
      />
    )
  }
  return (
    <View
      className='absolute -end-1 -top-1 h-4 w-4 items-center justify-center rounded-full'
      style={style}
    >
      <Text allowFontScaling={false} style={LETTER_STYLE}>
        {category}
      </Text>
    </View>
  )
}

/** One `day` of `computeCalendarMonth`. It is disabled outside the supported range. */
export function DayCell({ calendarId, day, isToday, isPlanDate, onSelect }) {
  const formatters = useFormatters()
  const isNarrow = useIsNarrow()
  const { date, evening, brightLimbDeg, isFirstCrescent } = day
  const { primary, secondary, secondaryWithMonth } = formatCellDates(calendarId, day, formatters)
  const hasMonthName = secondaryWithMonth !== null && !isNarrow

  return (
    <Touchable
      aria-label={describeCalendarDay(calendarId, day, { isToday, isPlanDate }, formatters)}
      aria-selected={isPlanDate}
      isDisabled={evening === null}
      pressedScale={0.92}
      style={{ alignSelf: 'stretch', flexGrow: 1 }}
      className='grow p-[1.5px]'
      onPress={() => onSelect(date)}
    >
      <View
        className='grow items-center gap-0.5 rounded-chip border pb-1 pt-1.5'
        style={getSurfaceStyle(day, isPlanDate)}
      >
        <View
          className='min-w-6 items-center rounded-full px-0.5'
          style={{ backgroundColor: isToday ? colors.text : 'transparent' }}
        >
          <AppText
            variant={isNarrow ? 'hint' : 'heading'}
            weight='semibold'
            color={isToday ? colors.background : colors.text}
          >
            {primary}
          </AppText>
        </View>
        <View style={{ height: GLYPH_SIZE }}>
          {evening && (
            <PhaseGlyph
              illumPct={evening.illumPct}
              brightLimbDeg={brightLimbDeg}
              size={GLYPH_SIZE}
            />
          )}
        </View>
        <AppText
          variant='caption'
          color={isPlanDate || hasMonthName ? colors.text : colors.textSecondary}
          className='text-center'
        >
          {hasMonthName ? secondaryWithMonth : secondary}
        </AppText>
        {isVisibleCategory(evening?.category) && (
          <CategoryMark category={evening.category} isFirstCrescent={isFirstCrescent} />
        )}
      </View>
    </Touchable>
  )
}
