import { BROWSER_KEYS } from '../../shared/browser-keys';

const NUMBER_KEY = 'dev/phone-number';
const COUNT_KEY = 'dev/phone-count';

/** `?phone=2` makes this tab the second phone, and it stays so when the app moves to other addresses. */
function readPhoneNumber(): number {
  const asked = new URLSearchParams(location.search).get('phone');
  if (asked && /^[1-9]\d{0,3}$/.test(asked)) sessionStorage.setItem(NUMBER_KEY, asked);
  return Number(sessionStorage.getItem(NUMBER_KEY) ?? 1);
}

export const phoneNumber = readPhoneNumber();
/** Keeps this phone's data apart from that of the others in the same browser. */
export const phoneName = `phone-${phoneNumber}`;
export const serverUrl =
  localStorage.getItem(BROWSER_KEYS.serverUrl) ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '';
export const showsTools = localStorage.getItem(BROWSER_KEYS.appOnly) === null;

export function openAnotherPhone(): void {
  const next = Math.max(phoneNumber, Number(localStorage.getItem(COUNT_KEY))) + 1;
  localStorage.setItem(COUNT_KEY, String(next));
  // A tab would hide this phone, and a hidden phone is an app in the background.
  window.open(`/?phone=${next}`, '_blank', 'noopener,popup,width=400,height=860');
}

/** Two tabs on one phone's storage would overwrite each other's queue, so the newest tab takes the phone. */
export function claimPhone(onLost: () => void): void {
  navigator.locks.request(phoneName, { steal: true }, () => new Promise(() => undefined)).catch(onLost);
}
