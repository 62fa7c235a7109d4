import type { Phone } from '../world/phone';
import type { World } from '../world/world';
import type { Person } from './person';
import { BETTER_PHOTO } from './photos';

/** Edits the files of a closed app: the photo that waits to be sent, or else the quantity in the opening. */
export function tamper({ log }: World, person: Person, phone: Phone): void {
  const { storage, files } = phone;
  const key = `farmer:${person.farmerId}:outbox`;
  const outbox = JSON.parse(storage.values.get(key) ?? '{}');
  const [opening] = Object.values<{ entryId: string; qtyKg: number }>(outbox.openings ?? {});
  if (!opening || !person.takeIfDue('tamper')) return;
  phone.close();
  const photoName = [...files.values.keys()].find((name) => name.includes(opening.entryId));
  if (photoName && !person.member?.sealed?.hasPhoto) {
    files.values.set(photoName, BETTER_PHOTO);
    person.hasSwappedPhoto = true;
    return log.count('swapped a photo', phone.name);
  }
  opening.qtyKg += opening.qtyKg > 1000 ? -30 : 30;
  storage.values.set(key, JSON.stringify(outbox));
  person.hasTampered = true;
  log.count('tampered with an opening', phone.name);
}
