import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** No violation that axe can find, and nothing to tap that is too small for a thumb or runs off the side. */
export async function expectAccessible(page: Page) {
  // The default mode opens a second page for each run, to gather frames that the app does not have.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);

  const targets = page.getByRole('button').or(page.getByRole('radio')).or(page.getByRole('switch'));
  const awkward = await targets.evaluateAll((elements) =>
    elements.flatMap((element) => {
      const { width, height, left, right } = element.getBoundingClientRect();
      const fits = Math.round(Math.min(width, height)) >= 48 && left > -1 && right < innerWidth + 1;
      return fits ? [] : (element.ariaLabel ?? element.textContent);
    }),
  );
  expect(awkward).toEqual([]);
}
