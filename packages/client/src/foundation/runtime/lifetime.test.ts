import { createSignal } from '../../../../../dev/node/signal';
import { Lifetime } from './lifetime';

test('work that yields to the screen goes on once the app has left it, though no timer fires', async () => {
  const foreground = createSignal(true);
  const lifetime = new Lifetime({ foreground, clock: { after: () => () => {} } } as never, () => {});
  const hasGoneOn = (yielding: Promise<void>) =>
    Promise.race([yielding.then(() => true), new Promise((resolve) => setTimeout(resolve, 0, false))]);

  const yielding = lifetime.yieldToScreen();
  expect(await hasGoneOn(yielding)).toBe(false);
  foreground.set(false);
  expect(await hasGoneOn(yielding)).toBe(true);
  expect(await hasGoneOn(lifetime.yieldToScreen())).toBe(true);
});
