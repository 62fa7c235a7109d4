import type { PhonePorts } from '@crop-pool/phone/src/ports';

let secretScreenCount = 0;

function count(change: number): void {
  secretScreenCount += change;
  document.documentElement.toggleAttribute('data-secret', secretScreenCount > 0);
}

/** A page has no say over screenshots, so it only marks itself while a phone would block them. */
export const blockScreenshots: PhonePorts['blockScreenshots'] = () => {
  count(1);
  return () => count(-1);
};
