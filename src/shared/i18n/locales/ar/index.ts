import backup from './backup.json';
import badges from './badges.json';
import calendar from './calendar.json';
import catalog from './catalog.json';
import common from './common.json';
import cravings from './cravings.json';
import diary from './diary.json';
import foodGroups from './foodGroups.json';
import foods from './foods.json';
import legal from './legal.json';
import onboarding from './onboarding.json';
import plus from './plus.json';
import portions from './portions.json';
import reminders from './reminders.json';
import settings from './settings.json';
import skills from './skills.json';
import streak from './streak.json';
import today from './today.json';

export default {
  backup,
  badges,
  calendar,
  catalog,
  common,
  cravings,
  diary,
  foodGroups,
  foods,
  legal,
  onboarding,
  plus,
  portions,
  reminders,
  settings,
  skills,
  streak,
  today,
};
