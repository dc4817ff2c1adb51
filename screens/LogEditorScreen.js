import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { CapturesSection } from '../components/log/CapturesSection'
import { DeleteLogButton } from '../components/log/DeleteLogButton'
import { ObservationSection } from '../components/log/ObservationSection'
import { REPORT_DETAIL_FIELDS, ReportDetailsSection } from '../components/log/ReportDetailsSection'
import { StoredCapturesDialog } from '../components/log/StoredCapturesDialog'
import { WhenAndWhereSection } from '../components/log/WhenAndWhereSection'
import { Button } from '../components/ui/Button'
import { ButtonRow } from '../components/ui/ButtonRow'
import { StackScreen } from '../components/ui/StackScreen'
import { showToast } from '../components/ui/Toast'
import { UnsavedChangesGuard } from '../components/ui/UnsavedChangesGuard'
import { useCloseEditor } from '../hooks/useCloseEditor'
import { useLogForm } from '../hooks/useLogForm'
import { attachCapture } from '../store/forms/logDraft'

/** The fields that can be invalid in each section, from the top of the screen. */
const SECTION_FIELDS = {
  whenAndWhere: ['observedAt'],
  observation: ['result', 'optics', 'notes'],
  details: REPORT_DETAIL_FIELDS,
}

export function LogEditorScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation()
  const form = useLogForm(params)
  const { draft, hasChanges, isStored } = form
  const isAttaching = Boolean(params.captureId)
  const isMotionReduced = useReducedMotion()
  const scrollRef = useRef(null)
  const sectionOffsetsRef = useRef({})
  const [areDetailsExpanded, setAreDetailsExpanded] = useState(false)
  const [isChoosingCapture, setIsChoosingCapture] = useState(false)
  const { isClosing, closeEditor } = useCloseEditor(() => {
    if (isAttaching) navigation.navigate('Tabs', { screen: 'Log' }, { pop: true })
    else navigation.goBack()
  })

  function storeSectionOffset(sectionName, { nativeEvent }) {
    sectionOffsetsRef.current[sectionName] = nativeEvent.layout.y
  }

  function revealErrors(errors) {
    const sectionNames = Object.keys(SECTION_FIELDS).filter((name) =>
      SECTION_FIELDS[name].some((field) => errors[field])
    )
    if (sectionNames.includes('details')) setAreDetailsExpanded(true)
    scrollRef.current.scrollTo({
      y: sectionOffsetsRef.current[sectionNames[0]],
      animated: !isMotionReduced,
    })
    showToast(t('log.errors.summary'), 'error')
  }

  function submitForm(onSaved) {
    Keyboard.dismiss()
    const errors = form.saveDraft()
    if (errors) revealErrors(errors)
    else onSaved()
  }

  function closeAfterSave() {
    // The toast of a failed write comes later, and replaces this one.
    showToast(t('log.saved'), 'success')
    closeEditor()
  }

  function attachStoredCapture(capture) {
    setIsChoosingCapture(false)
    form.setDraft(attachCapture(draft, capture.id))
  }

  const capturesSection = <CapturesSection form={form} onAdd={() => setIsChoosingCapture(true)} />
  const footer = (
    <ButtonRow>
      <Button
        variant='secondary'
        title={t(isStored && !hasChanges ? 'log.report' : 'log.saveAndReport')}
        onPress={() => submitForm(() => navigation.navigate('Report', { logId: draft.id }))}
      />
      <Button title={t('common.save')} onPress={() => submitForm(closeAfterSave)} />
    </ButtonRow>
  )

  return (
    <>
      <StackScreen
        title={t(isStored ? 'log.edit' : 'log.new')}
        scrollRef={scrollRef}
        footer={footer}
      >
        {isAttaching && capturesSection}
        <View onLayout={(event) => storeSectionOffset('whenAndWhere', event)}>
          <WhenAndWhereSection form={form} />
        </View>
        <View onLayout={(event) => storeSectionOffset('observation', event)}>
          <ObservationSection form={form} />
        </View>
        <View onLayout={(event) => storeSectionOffset('details', event)}>
          <ReportDetailsSection
            form={form}
            isExpanded={areDetailsExpanded}
            onToggle={() => setAreDetailsExpanded(!areDetailsExpanded)}
          />
        </View>
        {!isAttaching && capturesSection}
        {isStored && (
          <View className='pt-3'>
            <DeleteLogButton logId={draft.id} onDeleted={closeEditor} />
          </View>
        )}
      </StackScreen>
      {/* Outside the scroll view, within which a list cannot virtualise. */}
      {isChoosingCapture && (
        <StoredCapturesDialog
          draft={draft}
          onAttach={attachStoredCapture}
          onClose={() => setIsChoosingCapture(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={hasChanges && !isClosing} />
    </>
  )
}
