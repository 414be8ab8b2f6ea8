import type { CoreServices } from '../../src/app/Services';
import { createAppStore } from '../../src/app/store/createAppStore';
import { recordRecentFood } from '../../src/features/diary/application/recentFoodsSlice';
import { listPhotoPaths } from '../../src/features/diary/domain/foodEntry';
import { setEntitlement } from '../../src/features/plus/application/plusSlice';
import { updateSettings } from '../../src/features/preferences/application/preferencesSlice';
import type { Settings } from '../../src/features/preferences/domain/settings';
import { recordPractice } from '../../src/features/skills/application/skillsSlice';
import { mergeCheckIns } from '../../src/features/streak/application/streakSlice';
import type { FakeBillingService } from '../FakeBillingService';
import type { DiaryRecords } from './generateDiary';
import { seedBadges } from './seedBadges';

const RECENT_ENTRY_COUNT = 20;
/** Copying ten years of sample photos would take minutes on a phone. Older entries show their food's picture. */
const MAX_PHOTO_ENTRY_COUNT = 300;

/** The state of an onboarded app. */
export interface Scenario extends DiaryRecords {
  settings?: Partial<Settings>;
  /** One practice per occurrence. */
  practisedSkillIds?: string[];
  hasPlus?: boolean;
}

/** Stores `scenario` through the app's own repository and slices. The badges that it has earned count as seen. */
export async function seedScenario(
  services: CoreServices & { billing: FakeBillingService },
  { entries = [], cravings = [], checkInDates = [], practisedSkillIds = [], settings, hasPlus }: Scenario,
  getPhotoUri = (categoryId: string) => `sample:${categoryId}`,
): Promise<void> {
  const { store, context } = await createAppStore(services);
  const photoCopies = entries
    .slice(-MAX_PHOTO_ENTRY_COUNT)
    .flatMap((entry) =>
      listPhotoPaths(entry).map((path) => ({ sourceUri: getPhotoUri(entry.categoryId), path })),
    );
  await context.diaryRepository.applyChange({ entries, cravings, photoCopies });

  for (const { categoryId, portionGrams, portionLabelKey, portionCount } of entries.slice(
    -RECENT_ENTRY_COUNT,
  )) {
    store.dispatch(
      recordRecentFood({ categoryId, usualPortion: { portionGrams, portionLabelKey, portionCount } }),
    );
  }
  store.dispatch(
    mergeCheckIns(Object.fromEntries(checkInDates.map((date) => [date, `${date}T08:00:00.000Z`]))),
  );
  for (const skillId of practisedSkillIds) store.dispatch(recordPractice(skillId));
  if (hasPlus) {
    services.billing.setTier('yearly');
    const { tier, expiresAt, inTrial, lastVerifiedAt } = await services.billing.getEntitlement();
    store.dispatch(setEntitlement({ tier, expiresAt, inTrial, lastVerifiedAt }));
  }
  store.dispatch(updateSettings({ onboarded: true, ...settings }));
  await store.dispatch(seedBadges());
  await context.persistence.flush();
  await context.persistence.stop();
}
