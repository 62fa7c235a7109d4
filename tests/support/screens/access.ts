import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs in the page. A strip that scrolls sideways on purpose is let off. */
function layoutFaults() {
  const faults: string[] = [];
  const inStrip = (element: Element | null): boolean => {
    if (!element) return false;
    return getComputedStyle(element).overflow === 'auto hidden' || inStrip(element.parentElement);
  };
  const runsOff = (element: Element, { left, right }: DOMRect) => {
    const pane = (element.closest('main, nav') ?? document.documentElement).getBoundingClientRect();
    return (left < pane.left - 1 || right > Math.min(pane.right, innerWidth) + 1) && !inStrip(element);
  };

  for (const target of document.querySelectorAll('button, [role=radio], [role=switch]')) {
    if (!target.checkVisibility()) continue;
    const box = target.getBoundingClientRect();
    const name = target.ariaLabel ?? target.textContent;
    if (Math.round(Math.min(box.width, box.height)) < 48) faults.push(`too small for a thumb: ${name}`);
    if (runsOff(target, box)) faults.push(`runs off the side: ${name}`);
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const text = texts.currentNode as Text;
    const parent = text.parentElement!;
    if (!parent.checkVisibility()) continue;
    // A browser draws text straight inside a View, and a phone does not.
    if (globalThis.devPhone && getComputedStyle(parent).display === 'flex')
      faults.push(`outside a Text: "${text.data}"`);
    range.selectNode(text);
    if (text.data.trim() && runsOff(parent, range.getBoundingClientRect()))
      faults.push(`runs off the side: ${text.data}`);
    for (const { 0: figure, index } of text.data.matchAll(/\d[\d,.\u00a0\u202f]*\d/g)) {
      range.setStart(text, index);
      range.setEnd(text, index + figure.length);
      const tops = [...range.getClientRects()].map(({ top }) => top);
      if (Math.max(...tops) - Math.min(...tops) > 10) faults.push(`broken over two lines: ${figure}`);
    }
  }
  return faults;
}

type AxeResults = Awaited<ReturnType<AxeBuilder['analyze']>>;
declare const axe: { run(options: object): Promise<AxeResults> } | undefined;

/** Putting axe into a page takes longer than running it, so that is done once. */
export async function runAxe(page: Page) {
  const options = { reporter: 'no-passes' };
  const again = await page.evaluate((given) => (typeof axe === 'undefined' ? null : axe.run(given)), options);
  // The default mode opens a second page for each run, to gather frames that the app does not have.
  return again ?? new AxeBuilder({ page }).setLegacyMode().options(options).analyze();
}

/** What axe finds, with targets that are too small, figures that are broken and whatever runs off the side. */
export async function accessFaults(page: Page) {
  const { violations } = await runAxe(page);
  return [
    ...violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
    ...(await page.evaluate(layoutFaults)),
  ];
}

export async function expectAccessible(page: Page) {
  expect(await accessFaults(page)).toEqual([]);
}
