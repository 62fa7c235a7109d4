// expo-secure-store on a phone that can be locked.
export const WHEN_UNLOCKED = 5;
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keystore = {
  items: new Map<string, { value: string; accessible: number }>(),
  phone: 'unlocked' as 'unlocked' | 'locked' | 'not unlocked since boot',
};

function assertReachable(accessible: number) {
  if (keystore.phone === 'unlocked' || (keystore.phone === 'locked' && accessible !== WHEN_UNLOCKED)) return;
  throw new Error('User interaction is not allowed.');
}

export function getItem(name: string) {
  const item = keystore.items.get(name);
  if (item) assertReachable(item.accessible);
  return item?.value ?? null;
}

/** An item keeps the accessibility of its first write. */
export function setItem(name: string, value: string, { keychainAccessible = WHEN_UNLOCKED } = {}) {
  const accessible = keystore.items.get(name)?.accessible ?? keychainAccessible;
  assertReachable(accessible);
  keystore.items.set(name, { value, accessible });
}

export async function deleteItemAsync(name: string) {
  keystore.items.delete(name);
}
