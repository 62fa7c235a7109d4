// expo-keep-awake as on Android, where the window's flag goes with its activity and the library's tags outlive it.
export const activity = { exists: true, keepsScreenOn: false };
const tags = new Set<string>();

function assertActivity() {
  if (!activity.exists) throw new Error('The current activity is no longer available');
}

export async function activateKeepAwakeAsync(tag: string) {
  assertActivity();
  if (tags.size === 0) activity.keepsScreenOn = true;
  tags.add(tag);
}

export async function deactivateKeepAwake(tag: string) {
  assertActivity();
  if (tags.delete(tag) && tags.size === 0) activity.keepsScreenOn = false;
}
