import backup from './backup'
import calendar from './calendar'
import capture from './capture'
import common from './common'
import details from './details'
import evening from './evening'
import format from './format'
import log from './log'
import map from './map'
import moon from './moon'
import onboarding from './onboarding'
import places from './places'
import plan from './plan'
import reminders from './reminders'
import report from './report'
import settings from './settings'
import sky from './sky'
import year from './year'

export default {
  backup,
  calendar,
  capture,
  common,
  details,
  evening,
  format,
  log,
  map,
  moon,
  onboarding,
  places,
  plan,
  reminders,
  report,
  settings,
  sky,
  year,
}
