// The VM from npm is bare, and older than the app's Hermes. This file adds what the app has and our code uses.
// Add a global only if Hermes, React Native (Libraries/Core) or Expo (src/winter) gives it to the app. Otherwise the
// checks pass on code that crashes on a phone.
import { decode as atob, encode as btoa } from 'base-64';
import { NumberFormat } from './number-format';
import { timers } from './timers';

declare function print(...values: unknown[]): void;

class TextEncoder {
  encode(text = '') {
    const utf8 = unescape(encodeURIComponent(text));
    const bytes = new Uint8Array(utf8.length);
    for (let at = 0; at < utf8.length; at++) bytes[at] = utf8.charCodeAt(at);
    return bytes;
  }
}

/** UTF-8 alone, like Expo's. */
class TextDecoder {
  decode(bytes: Uint8Array) {
    return decodeURIComponent(escape(String.fromCharCode(...bytes)));
  }
}

const fromHermes = { atob, btoa, TextEncoder, Intl: { NumberFormat } };
const fromReactNative = {
  ...timers,
  global: globalThis,
  self: globalThis,
  window: globalThis,
  process: { env: { NODE_ENV: 'production' } },
  console: { log: print, warn: print, error: print },
  performance: { now: Date.now },
};
const fromExpo = { TextDecoder };

Object.assign(globalThis, fromHermes, fromReactNative, fromExpo);

// Built into the app's Hermes.
Object.defineProperty(Array.prototype, 'at', {
  value(index: number) {
    return this[index < 0 ? this.length + index : index];
  },
});
const allOfArray = Promise.all.bind(Promise);
// This VM takes any other iterable for an empty list.
Promise.all = (promises: Iterable<unknown>) => allOfArray([...promises]);
Promise.allSettled = (promises: Iterable<unknown>) =>
  Promise.all(
    Array.from(promises, (promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  );
