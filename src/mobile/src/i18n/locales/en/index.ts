import backup from './backup.json'
import calendar from './calendar.json'
import common from './common.json'
import dictation from './dictation.json'
import downloads from './downloads.json'
import history from './history.json'
import home from './home.json'
import keyboardMode from './keyboardMode.json'
import keyboardSettings from './keyboardSettings.json'
import languages from './languages.json'
import meetings from './meetings.json'
import models from './models.json'
import onboarding from './onboarding.json'
import places from './places.json'
import settings from './settings.json'
import studio from './studio.json'
import subscription from './subscription.json'
import translation from './translation.json'
import vocabulary from './vocabulary.json'

export const en = {
  backup,
  calendar,
  common,
  dictation,
  downloads,
  history,
  home,
  keyboardMode,
  keyboardSettings,
  languages,
  meetings,
  models,
  onboarding,
  places,
  settings,
  studio,
  subscription,
  translation,
  vocabulary,
}
