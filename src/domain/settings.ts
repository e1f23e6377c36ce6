import * as v from 'valibot';

import { LocalDateSchema } from './calendar';
import { FIELD_IDS, FieldIdSchema } from './question';
import { TimeOfDaySchema } from './reminder';
import { PICKER_MODES } from './session';

export const TEXT_SIZES = ['standard', 'large', 'xlarge'] as const;
export const TEXT_SCALES = { standard: 1, large: 1.2, xlarge: 1.4 };
export const LANGUAGE_CHOICES = ['system', 'ja', 'en'] as const;
export const DAILY_AMOUNT = { min: 5, max: 100, step: 5 };

export const SettingsSchema = v.object({
  textSize: v.picklist(TEXT_SIZES),
  showPoint: v.boolean(),
  showDetail: v.boolean(),
  showChoiceReasons: v.boolean(),
  showLaws: v.boolean(),
  lastFieldIds: v.pipe(v.array(FieldIdSchema), v.nonEmpty()),
  lastMode: v.picklist(PICKER_MODES),
  wrongFirst: v.boolean(),
  examConditions: v.boolean(),
  language: v.picklist(LANGUAGE_CHOICES),
  examDate: v.nullable(LocalDateSchema),
  dailyAmount: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(DAILY_AMOUNT.min),
    v.maxValue(DAILY_AMOUNT.max),
  ),
  reminderOn: v.boolean(),
  reminderTime: TimeOfDaySchema,
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  textSize: 'standard',
  showPoint: true,
  showDetail: true,
  showChoiceReasons: true,
  showLaws: true,
  lastFieldIds: [...FIELD_IDS],
  lastMode: '10',
  wrongFirst: false,
  examConditions: false,
  language: 'system',
  examDate: null,
  dailyAmount: 20,
  reminderOn: false,
  reminderTime: { hour: 20, minute: 0 },
};
