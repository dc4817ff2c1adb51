import { View } from 'react-native'
import { useAlignmentFeedback } from '../../hooks/useAlignmentFeedback'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { TOOLBAR_CLASS } from '../ui/Panel'
import { STATUS_COLORS } from './skyTheme'

/** "Aligned", "Close" or the way to turn. The props are those of `useAlignmentFeedback`. */
export function FeedbackPanel(props) {
  const { status, title, detail, note, sentence } = useAlignmentFeedback(props)
  const isNarrow = useIsNarrow()

  return (
    <View
      accessible
      aria-label={sentence}
      className={`min-w-[146px] max-w-full items-center px-4 py-2 ${TOOLBAR_CLASS}`}
    >
      <AppText
        variant={isNarrow || !detail ? 'heading' : 'title'}
        color={STATUS_COLORS[status]}
        className='text-center'
      >
        {title}
      </AppText>
      {detail ? (
        <AppText variant='hint' color={colors.textSoft} isTabular className='text-center'>
          {detail}
        </AppText>
      ) : null}
      {note ? (
        <AppText variant='hint' color={colors.warning} className='text-center'>
          {note}
        </AppText>
      ) : null}
    </View>
  )
}
