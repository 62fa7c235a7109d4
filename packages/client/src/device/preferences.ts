import { fields, pushPhone } from '@crop-pool/core';
import * as z from 'zod';
import type { Preferences } from '../api/state';
import type { PushSettings } from '../farmer/subjects/push';
import type { Lifetime } from '../foundation/runtime/lifetime';
import { newUuid } from '../foundation/runtime/uuid';
import { defineRecord, Records } from '../foundation/storage/records';

const preferences = z.object({
  language: fields.language.nullable(),
  notifications: z.boolean(),
  pushToken: z.string().nullable(),
  phone: pushPhone.optional(),
});
type PreferencesRecord = z.output<typeof preferences>;

const PREFERENCES = defineRecord('preferences', preferences);
/** A copy in the reserve, for the screens that show when the store cannot be opened. */
const LANGUAGE = defineRecord('language', fields.language);

/** The language and notifications, which all farmers on the phone share. */
export class DevicePreferences {
  private record: PreferencesRecord = { language: null, notifications: false, pushToken: null };
  private readonly reserve: Records;
  private records: Records | undefined;

  constructor(
    private readonly lifetime: Lifetime,
    private readonly changed: () => void,
  ) {
    this.reserve = new Records(lifetime, lifetime.ports.storage.reserve);
  }

  get shown(): Preferences {
    return { language: this.record.language, notifications: this.record.notifications };
  }

  get push(): PushSettings {
    const { notifications, pushToken, language, phone } = this.record;
    return notifications && pushToken ? { pushToken, language: language ?? 'en', phone } : null;
  }

  /** Call before the store is opened. */
  loadLanguage(): void {
    this.record = { ...this.record, language: this.reserve.read(LANGUAGE) ?? null };
    this.changed();
  }

  /** Call once the store is open. */
  attachStore(records: Records): void {
    this.records = records;
    this.apply(records.read(PREFERENCES) ?? this.record);
  }

  saveOrThrow(changes: Partial<PreferencesRecord>): void {
    const record = { ...this.record, ...changes };
    if (record.pushToken) record.phone ??= { id: newUuid(this.lifetime.ports), removals: 0 };
    this.records?.saveOrThrow(PREFERENCES, record);
    this.apply(record);
  }

  /** A removed farmer can sign nothing, so those who stay register anew, and the server drops whoever does not. */
  countRemoval(): void {
    const { phone } = this.record;
    if (!phone) return;
    const record = { ...this.record, phone: { ...phone, removals: phone.removals + 1 } };
    this.records?.saveOrRetryLater(PREFERENCES, record);
    this.apply(record);
  }

  private apply(record: PreferencesRecord): void {
    this.record = record;
    if (record.language) this.reserve.saveOrRetryLater(LANGUAGE, record.language);
    this.changed();
  }
}
