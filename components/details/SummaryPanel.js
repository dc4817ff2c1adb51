import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { describeQMargin, formatQ } from '../../localization/detailsText'
import { listEveningStats } from '../../localization/eveningText'
import { EveningBadge } from '../evening/EveningBadge'
import { EveningVerdict } from '../evening/EveningVerdict'
import { AppText } from '../ui/AppText'
import { Panel } from '../ui/Panel'
import { StatStrip } from '../ui/StatStrip'
import { drawQScale, Q_SCALE_HEIGHT } from './drawQScale'
import { PanelDrawing } from './PanelDrawing'

function QScale({ evening }) {
  const formatters = useFormatters()
  const { q, category } = evening
  return (
    <View className='gap-1'>
      <PanelDrawing
        draw={drawQScale}
        subject={evening}
        height={Q_SCALE_HEIGHT}
        label={formatters.t('details.scale.picture', { q: formatQ(q, formatters), category })}
      />
      <AppText variant='hint' className='px-4 text-center'>
        {describeQMargin(q, formatters)}
      </AppText>
    </View>
  )
}

/** Yallop's verdict, and on a new crescent evening where its q lies on the scale. */
export function SummaryPanel({ place, evening }) {
  const formatters = useFormatters()

  return (
    <Panel className='gap-3 py-4'>
      <View accessible className='flex-row items-center gap-3 px-4'>
        <EveningBadge evening={evening} />
        <EveningVerdict place={place} evening={evening} className='flex-1' />
      </View>
      {evening.visibilityStatus === 'new_crescent' && <QScale evening={evening} />}
      <View className='mx-4 border-t border-hairline pt-3'>
        <StatStrip stats={listEveningStats(evening, formatters)} />
      </View>
    </Panel>
  )
}
