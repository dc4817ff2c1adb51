import { getLocalDate } from '../../utils/localTime'
import { revisePlan } from '../records'
import { selectActivePlace } from '../selectors'

export function createSettingsActions({ services: { clock }, get, commit, revise }) {
  function updateSettings(changes) {
    return commit({ appState: revise('appState', get().appState, changes) })
  }

  function setPlanDate(planDate) {
    return commit({ appState: revisePlan(get().appState, { planDate }, clock.now()) })
  }

  /** Changes nothing when `placeId` is not a stored place. */
  async function planEvening(placeId, planDate) {
    const place = get().places[placeId]
    if (!place || place.isMissing) return
    const plan = { activePlaceId: placeId, planDate }
    await commit({ appState: revisePlan(get().appState, plan, clock.now()) })
  }

  /** On the first use of a later day, a plan date in the past becomes today. */
  async function refreshPlanDate() {
    const { onboarded, planDate, lastUsedAt } = get().appState
    if (!onboarded || !lastUsedAt) return
    const { timeZone } = selectActivePlace(get())
    const today = getLocalDate(clock.now(), timeZone)
    if (getLocalDate(lastUsedAt, timeZone) >= today) return
    await setPlanDate(planDate < today ? today : planDate)
  }

  function saveTuning(changes) {
    return commit({ tuning: revise('tuning', get().tuning, changes) })
  }

  return { updateSettings, setPlanDate, planEvening, refreshPlanDate, saveTuning }
}
