import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useAppStore, useSetting } from '../../hooks/useAppStore'
import { LANGUAGES } from '../../localization/languages'
import { Button } from '../ui/Button'
import { ChoiceRow } from '../ui/ChoiceRow'
import { Dialog } from '../ui/Dialog'
import { Row } from '../ui/Row'

export function LanguageRow() {
  const { t, i18n } = useTranslation()
  const selectedCode = useSetting('language')
  const updateSettings = useAppStore((state) => state.updateSettings)
  const [isChoosing, setIsChoosing] = useState(false)
  const choices = [{ code: null, name: t('settings.deviceLanguage') }, ...LANGUAGES]
  const closeDialog = () => setIsChoosing(false)

  function selectLanguage(code) {
    closeDialog()
    updateSettings({ language: code })
  }

  return (
    <>
      <Row
        label={t('settings.language')}
        value={LANGUAGES.find(({ code }) => code === i18n.language).name}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Dialog
          title={t('settings.language')}
          actions={<Button variant='secondary' title={t('common.cancel')} onPress={closeDialog} />}
          onClose={closeDialog}
        >
          <View role='radiogroup'>
            {choices.map(({ code, name }) => (
              <ChoiceRow
                key={name}
                label={name}
                isSelected={code === selectedCode}
                onPress={() => selectLanguage(code)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  )
}
