import type { Grade, Scores } from '@crop-pool/core';
import { CRITERIA, GRADES } from '@crop-pool/core';
import { expect, type Locator, type Page } from '@playwright/test';
import { smallPhoto } from '../../../dev/kit';
import { openPage, shown } from './in-pool';
import { button, field, title, wordsOf } from './words';

type Photo = Parameters<Locator['setInputFiles']>[0];

export interface EntryForm {
  /** As it is typed. */
  kg: number | string;
  grade?: Grade;
  /** A file to point the camera at. The default is small, since the server makes three copies of it. */
  photo?: Photo;
  autoReveal?: boolean;
}

export async function takePhoto(page: Page, photo?: Photo) {
  const { t } = await wordsOf(page);
  await button(page, t('seal.photo.take')).click();
  if (photo) await page.locator('.viewfinder input').setInputFiles(photo);
  await button(page, t('seal.camera.shutter')).click();
  await title(page, t('seal.review.title')).waitFor();
}

export async function fillEntry(page: Page, { kg, grade = 'A', photo, autoReveal = true }: EntryForm) {
  const { t } = await openPage(page, 'seal');
  await field(page, t('seal.quantity')).fill(String(kg));
  await page.getByRole('radio').nth(GRADES.indexOf(grade)).click();
  await takePhoto(page, photo ?? { name: 'sack.jpg', mimeType: 'image/jpeg', buffer: await smallPhoto() });
  await page.getByRole('switch', { name: t('seal.autoReveal') }).setChecked(autoReveal);
}

/** Ends once the entry is saved on the phone. */
export async function submitEntry(page: Page) {
  const { t } = await wordsOf(page);
  await button(page, t('seal.action')).click();
  await expect(title(page, t('seal.review.title'))).toBeHidden();
}

export async function seal(page: Page, entry: EntryForm) {
  await fillEntry(page, entry);
  await submitEntry(page);
}

/** Opens the entry by hand, and returns the pool's verdict. */
export async function reveal(page: Page) {
  const { t } = await openPage(page, 'reveal');
  await button(page, t('reveal.action')).click();
  const verified = shown(page, t('reveal.verified'));
  await verified.or(shown(page, t('pool.noEntry.rejected'))).waitFor();
  return (await verified.isVisible()) ? 'verified' : 'rejected';
}

/** Answers the three questions about the sack that is on screen. */
export async function scoreSack(page: Page, scores: Scores = [4, 4, 4]) {
  const { t } = await wordsOf(page);
  for (const [at, criterion] of CRITERIA.entries()) {
    const name = t(`grading.criteria.${criterion}.name`);
    const radios = page.getByRole('radiogroup', { name, exact: true }).getByRole('radio');
    // By key, since each click on the same spot would wait out the guard against double taps.
    await radios.nth(scores[at]! - 1).press('Enter');
  }
}

/** Returns how many sacks there were. */
export async function gradeAll(page: Page, scores?: Scores) {
  const { t } = await openPage(page, 'grade');
  const done = title(page, t('pool.steps.graded.title')).or(title(page, t('grading.closedTitle')));
  for (let count = 0; ; count++) {
    await page.getByRole('radiogroup').or(done).waitFor();
    if (await done.isVisible()) return count;
    await scoreSack(page, scores);
    await button(page, t('grading.save')).click();
  }
}

/** Reports or blocks the sack that is on screen. The dialog is left open, showing what became of it. */
export async function raiseConcern(page: Page, concern: 'unsafe' | 'child_safety' | 'block', note?: string) {
  const { t } = await wordsOf(page);
  if (!(await page.getByRole('dialog').count())) await button(page, t('grading.safety.open')).click();
  await button(page, t(`grading.safety.${concern}.title`)).click();
  if (note) await field(page, t('grading.safety.note')).fill(note);
  await button(page, t(`grading.safety.${concern}.confirm`)).click();
}
