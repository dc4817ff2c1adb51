import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { describeMargin, formatCriterionResult } from '../../localization/detailsText'
import { categoryColors, colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { LeftToRight } from '../ui/LeftToRight'
import { Panel } from '../ui/Panel'

const MIN_WIDTH_WITH_TWO_COLUMNS = 360

const MET_STYLE = { icon: 'checkmark-circle', color: colors.accentText }
const NOT_MET_STYLE = { icon: 'close-circle', color: colors.danger }
const OPTICS_RESULT_STYLES = {
  optics_perhaps_eye: { icon: 'telescope', color: categoryColors.C },
  optics_only: { icon: 'telescope', color: categoryColors.D },
}

/** The margin of each quantity that fills its half of the gauge. */
const FULL_SCALE_MARGINS = { v: 6, altitudeDeg: 6, elongationDeg: 6, ageHours: 24, lagMin: 45 }

/** A bar that grows from the limit in the middle: right when over it, left when short. */
function MarginGauge({ quantity, margin }) {
  const width = `${100 * Math.min(1, Math.abs(margin) / FULL_SCALE_MARGINS[quantity])}%`
  return (
    <LeftToRight className='h-3 flex-row items-center'>
      <View className='h-1.5 flex-1 items-end overflow-hidden rounded-s-full bg-control'>
        {margin < 0 && <View className='h-full min-w-0.5 bg-warning' style={{ width }} />}
      </View>
      <View className='h-3 w-0.5 rounded-full' style={{ backgroundColor: colors.textSoft }} />
      <View className='h-1.5 flex-1 overflow-hidden rounded-e-full bg-control'>
        {margin >= 0 && <View className='h-full min-w-0.5 bg-accent' style={{ width }} />}
      </View>
    </LeftToRight>
  )
}

function Margin({ margin }) {
  const { summary, detail } = describeMargin(margin, useFormatters())
  return (
    <View className='gap-0.5'>
      <AppText variant='hint' weight='semibold' color={colors.text}>
        {summary}
      </AppText>
      <MarginGauge quantity={margin.quantity} margin={margin.margin} />
      {detail && <AppText variant='hint'>{detail}</AppText>}
    </View>
  )
}

/** One result of `evaluateCriteria`, as an item of a wrapping row. */
export function CriterionCard({ criterion }) {
  const formatters = useFormatters()
  const { t } = formatters
  const widthClass = useIsNarrow(MIN_WIDTH_WITH_TWO_COLUMNS) ? 'w-full' : 'w-[45%] grow'
  const { id, result, isMet, margins } = criterion
  const { icon, color } = OPTICS_RESULT_STYLES[result] ?? (isMet ? MET_STYLE : NOT_MET_STYLE)

  return (
    <Panel
      accessible
      testID={`criterion-${id}`}
      className={`justify-between gap-2.5 p-3 ${widthClass}`}
    >
      <View className='gap-2.5'>
        <View className='gap-0.5'>
          <AppText variant='heading'>{t(`details.criteria.rules.${id}.name`)}</AppText>
          <View className='flex-row items-center gap-1.5'>
            <Icon name={icon} size={17} color={color} />
            <AppText variant='hint' weight='semibold' color={color} className='flex-1'>
              {formatCriterionResult(criterion, formatters)}
            </AppText>
          </View>
        </View>
        {margins.map((margin) => (
          <Margin key={margin.quantity} margin={margin} />
        ))}
      </View>
      <AppText variant='hint' className='border-t border-control pt-2'>
        {t(`details.criteria.rules.${id}.basis`)}
      </AppText>
    </Panel>
  )
}
