import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { AppText } from '../ui/AppText'
import { CriterionCard } from './CriterionCard'

/** The results of `evaluateCriteria`, two to a row. */
export function CriteriaSection({ criteria }) {
  const { t } = useFormatters()
  const cellClass = useIsNarrow() ? 'w-full' : 'w-[45%] grow'
  return (
    <View className='gap-2'>
      <AppText variant='label' role='heading' className='px-1 pt-3'>
        {t('details.criteria.title')}
      </AppText>
      <View className='flex-row flex-wrap gap-2.5'>
        {criteria.map((criterion) => (
          <View key={criterion.id} className={cellClass}>
            <CriterionCard criterion={criterion} />
          </View>
        ))}
      </View>
      <AppText variant='hint' className='px-1'>
        {t('details.criteria.hint')}
      </AppText>
    </View>
  )
}
