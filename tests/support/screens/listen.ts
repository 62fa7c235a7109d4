import type { Phone } from '../browser';
import { dialog } from './in-pool';

/** Has the dialog or else the screen read aloud, and returns what the voice was given, with plain spaces. */
export async function listen({ page, spoken }: Pick<Phone, 'page' | 'spoken'>) {
  const top = (await dialog(page).count()) ? dialog(page) : page.getByRole('main');
  await top.getByRole('button', { name: 'Read aloud' }).click();
  return (await spoken())!.replace(/\s+/g, ' ');
}
