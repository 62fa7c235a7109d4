import { fields } from '@crop-pool/core';
import * as z from 'zod';
import type { PushSettings } from '../farmer/subjects/push';
import { defineRecord } from '../foundation/storage/records';

const preferences = z.object({
  language: fields.language.nullable(),
  notifications: z.boolean(),
  pushToken: z.string().nullable(),
});
export type PreferencesRecord = z.output<typeof preferences>;

export const PREFERENCES = defineRecord('preferences', preferences);

export const NO_PREFERENCES: PreferencesRecord = { language: null, notifications: false, pushToken: null };

export function pushSettingsOf({ notifications, pushToken, language }: PreferencesRecord): PushSettings {
  return notifications && pushToken ? { pushToken, language: language ?? 'en' } : null;
}
