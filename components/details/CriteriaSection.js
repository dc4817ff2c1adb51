import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { AppText } from '../ui/AppText'
import { CriterionCard } from './CriterionCard'

/** The results of `evaluateCriteria`, two to a row. */
export function CriteriaSection({ criteria }) {
  const { t } = useFormatters()
  return (
    <View className='gap-2'>
      <AppText variant='label' role='heading' className='px-1 pt-3'>
        {t('details.criteria.title')}
      </AppText>
      <View className='flex-row flex-wrap gap-2.5'>
        {criteria.map((criterion) => (
          <CriterionCard key={criterion.id} criterion={criterion} />
        ))}
      </View>
      <AppText variant='hint' className='px-1'>
        {t('details.criteria.hint')}
      </AppText>
    </View>
  )
}
