import type { Page } from '@playwright/test';

/** Runs in the page. */
function scaleText(scale: number) {
  // React Native for Web passes neither limit on to the element, so they are read from the component above it.
  const limitOf = (element: Element): number => {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return scale;
  };
  const enlarge = () => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      const { style } = element;
      // A field takes its size from a class, so that is read once, before it is overruled.
      const base = style.fontSize || style.getPropertyValue('--size') || getComputedStyle(element).fontSize;
      const by = Math.min(scale, limitOf(element));
      style.setProperty('--size', base);
      style.setProperty('--by', String(by));
      style.setProperty('--line', style.lineHeight ? `calc(${by} * ${style.lineHeight})` : 'normal');
    }
  };
  const start = () => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`[style*='--by'] {
      font-size: calc(var(--by) * var(--size)) !important;
      line-height: var(--line) !important;
    }`);
    document.adoptedStyleSheets.push(sheet);
    // The first reading measures the window afresh, which would undo the scale.
    devPhone.dimensions.get('window');
    devPhone.dimensions.addEventListener('change', ({ window }) => (window.fontScale = scale));
    visualViewport!.dispatchEvent(new Event('resize'));
    new MutationObserver(enlarge).observe(document.body, {
      childList: true,
      characterData: true,
      subtree: true,
    });
    enlarge();
  };
  if (document.readyState === 'complete') start();
  else addEventListener('load', start);
}

/** Plays a phone's text size setting, which a browser lacks. It outlasts a reload. */
export async function setTextScale(page: Page, scale: number) {
  await page.addInitScript(scaleText, scale);
  await page.evaluate(scaleText, scale);
}
