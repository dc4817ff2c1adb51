import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { colors, typeScale } from '../components/theme'
import { AppText } from '../components/ui/AppText'
import { Icon } from '../components/ui/Icon'
import { Touchable } from '../components/ui/Touchable'

const TAB_ICONS = { Plan: 'telescope', Sky: 'compass', Moon: 'moon', Log: 'journal' }

// As in the system tab bars, labels grow only a little with the text size.
const MAX_LABEL_SCALE = 1.3
const [LABEL_FONT_SIZE, LABEL_LINE_HEIGHT] = typeScale.label
const MIN_BOTTOM_PADDING = 6
// iOS has no trait for a tab or a tab list: VoiceOver finds tabs by their 'tabbar' container.
const CONTAINER_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist'

function TabButton({ name, isSelected, onPress }) {
  const { t } = useTranslation()
  const color = isSelected ? colors.text : colors.textSecondary
  const label = t(`common.tabs.${name}`)
  return (
    <Touchable
      role='tab'
      aria-label={label}
      aria-selected={isSelected}
      pressedScale={0.92}
      style={{ flex: 1 }}
      className='items-center gap-0.5 pt-1.5'
      onPress={onPress}
    >
      <View
        className={`h-8 w-14 items-center justify-center rounded-button ${isSelected ? 'bg-glass' : 'bg-transparent'}`}
      >
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={22}
          color={color}
        />
      </View>
      <AppText
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={{ fontSize: LABEL_FONT_SIZE, lineHeight: LABEL_LINE_HEIGHT }}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

export function TabBar({ state, navigation, insets }) {
  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key })
    navigation.navigate(route.name)
  }

  return (
    <View
      accessibilityRole={CONTAINER_ROLE}
      collapsable={false}
      className='flex-row border-t border-hairline bg-background'
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  )
}
