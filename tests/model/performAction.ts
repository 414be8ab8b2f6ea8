import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { buildEntryFields } from '../../dev/scenarios/recordBuilders';
import { enterForeground } from '../../src/app/store/enterForeground';
import { resolveWithoutFood, saveOpenCraving } from '../../src/features/cravings/application/cravingThunks';
import { loadMonths } from '../../src/features/diary/application/diaryThunks';
import { deleteEntry, saveEntry, updateEntry } from '../../src/features/diary/application/entryThunks';
import { practiseSkill } from '../../src/features/skills/application/practiseSkill';
import { SKILLS } from '../../src/features/skills/domain/skills';
import { recordCheckIn } from '../../src/features/streak/application/streakSlice';
import { tickClock } from '../../src/shared/date/clockSlice';
import { toMonthKey } from '../../src/shared/date/localDate';
import { restartProcess, type AppProcess } from '../faults/appProcess';
import type { ModelEntry, ReferenceModel } from './ReferenceModel';
import type { ActionOf, UserAction } from './userActions';

export interface Simulation {
  app: AppProcess;
  model: ReferenceModel;
}

function createPhoto({ services }: AppProcess, photoKind: 'plain' | 'cutout') {
  const photoUri = `photo:${services.system.createId()}`;
  const cutoutUri = photoKind === 'cutout' ? `cutout:${photoUri}` : null;
  const photos = cutoutUri === null ? [photoUri, photoUri] : [photoUri, cutoutUri, cutoutUri];
  return { photo: { photoUri, cutoutUri }, photos };
}

function toFields({ localDate, amountEatenPct, note }: ModelEntry) {
  return buildEntryFields({ localDate, amountEatenPct, note });
}

async function logEntry({ app, model }: Simulation, action: ActionOf<'log'>) {
  const { daysAgo, amountEatenPct, note, photoKind, outcome } = action;
  const { photo, photos } = createPhoto(app, photoKind);
  const craving = model.findOpenCraving();
  const cravingLink =
    craving && outcome ? { id: craving.id, localDate: craving.localDate, outcome } : undefined;
  const id = app.services.system.createId();
  const localDate = model.getLocalDate(daysAgo);
  const entry = { id, localDate, amountEatenPct, note, photos, cravingId: cravingLink?.id ?? null };
  model.entries.push(entry);
  if (craving && outcome) Object.assign(craving, { outcome, state: 'resolved' });
  await app.store.dispatch(saveEntry({ id, fields: toFields(entry), photo, cravingLink }));
}

async function editEntry({ app, model }: Simulation, action: ActionOf<'edit'>) {
  const entry = model.pickEntry(action.recordIndex);
  if (!entry) return;
  const { photo, photos } = action.photoKind
    ? createPhoto(app, action.photoKind)
    : { photo: undefined, photos: entry.photos };
  Object.assign(entry, { amountEatenPct: action.amountEatenPct, note: action.note, photos });
  await app.store.dispatch(updateEntry(entry, { fields: toFields(entry), photo }));
}

async function moveEntry({ app, model }: Simulation, { recordIndex, daysAgo }: ActionOf<'move'>) {
  const entry = model.pickEntry(recordIndex);
  if (!entry) return;
  const key = { id: entry.id, localDate: entry.localDate };
  entry.localDate = model.getLocalDate(daysAgo);
  await app.store.dispatch(updateEntry(key, { fields: toFields(entry) }));
}

async function removeEntry({ app, model }: Simulation, { recordIndex }: ActionOf<'delete'>) {
  const entry = model.pickEntry(recordIndex);
  if (!entry) return;
  model.entries = model.entries.filter(({ id }) => id !== entry.id);
  await app.store.dispatch(deleteEntry(entry));
}

async function openCraving({ app, model }: Simulation, { reasonId, intensity }: ActionOf<'openCraving'>) {
  const { id } = await app.store.dispatch(saveOpenCraving({ reasonId, intensity }));
  const localDate = model.getLocalDate();
  model.cravings.push({
    id,
    localDate,
    reasonId,
    intensity,
    outcome: null,
    state: 'open',
    openedAtMs: Date.now(),
  });
}

async function resolveOpenCraving({ app, model }: Simulation) {
  const craving = model.findOpenCraving();
  if (!craving) return;
  Object.assign(craving, { outcome: 'none', state: 'resolved' });
  await app.store.dispatch(resolveWithoutFood(craving));
}

function resumeApp({ app, model }: Simulation) {
  model.abandonExpiredCravings();
  app.store.dispatch(enterForeground());
}

/** Applies `action` to both the app and the model. An action on a record does nothing while there is none. */
export async function performAction(simulation: Simulation, action: UserAction): Promise<unknown> {
  const { app, model } = simulation;
  switch (action.type) {
    case 'log':
      return logEntry(simulation, action);
    case 'edit':
      return editEntry(simulation, action);
    case 'move':
      return moveEntry(simulation, action);
    case 'delete':
      return removeEntry(simulation, action);
    case 'openCraving':
      return openCraving(simulation, action);
    case 'resolveWithoutFood':
      return resolveOpenCraving(simulation);
    case 'checkIn':
      model.checkInDates.add(model.getLocalDate());
      return app.store.dispatch(recordCheckIn());
    case 'practise': {
      const skill = SKILLS[action.skillIndex];
      model.practiseSkill(action.skillIndex);
      return skill && app.store.dispatch(practiseSkill(skill));
    }
    case 'viewMonth':
      return app.store.dispatch(loadMonths([toMonthKey(model.getLocalDate(action.daysAgo))]));
    case 'restart':
      model.abandonExpiredCravings();
      simulation.app = await restartProcess(app);
      return;
    case 'passMidnight':
      jest.setSystemTime(startOfDay(addDays(Date.now(), 1)));
      return app.store.dispatch(tickClock());
    case 'resume':
      jest.setSystemTime(Date.now() + action.minuteCount * 60_000);
      return resumeApp(simulation);
    case 'changeTimeZone':
      model.timeZone = action.timeZone;
      setTimeZone(action.timeZone);
      return resumeApp(simulation);
  }
}
