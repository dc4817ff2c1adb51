import { Component } from 'react'
import { useTranslation } from 'react-i18next'
import { FailureScreen } from './FailureScreen'

function CrashScreen({ onRetry }) {
  const { t } = useTranslation()
  return (
    <FailureScreen
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      onRetry={onRetry}
    />
  )
}

/** Catches a render error. The store lives above it, so a retry keeps changes not yet written. */
export class ErrorBoundary extends Component {
  state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  render() {
    if (!this.state.hasError) return this.props.children
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />
  }
}
