import * as v from 'valibot';
import { localTimeSchema } from '../../../shared/date/dateSchemas';
import { LANGUAGES } from '../../../shared/i18n/languages';

export const THEMES = ['system', 'light', 'dark'] as const;

export const settingsSchema = v.object({
  /** Null follows the device. */
  language: v.nullable(v.picklist(LANGUAGES)),
  theme: v.picklist(THEMES),
  reminderTime: v.nullable(localTimeSchema),
  locationEnabled: v.boolean(),
  onboarded: v.boolean(),
  areNumbersHidden: v.boolean(),
  /** The layout direction for which the app has reloaded without effect yet. It prevents a reload loop. */
  pendingDirection: v.nullable(v.picklist(['ltr', 'rtl'])),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  theme: 'system',
  reminderTime: null,
  locationEnabled: false,
  onboarded: false,
  areNumbersHidden: false,
  pendingDirection: null,
};
