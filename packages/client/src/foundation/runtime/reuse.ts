import { shallow } from 'zustand/vanilla/shallow';

/** The old object when nothing in it differs, so that screens need not draw again. */
export function reuse<Value>(old: Value | undefined, fresh: Value): Value {
  return shallow(old, fresh) ? (old as Value) : fresh;
}
