/**
 * The second tap of a double tap would land on whatever the first one brought under the finger: a new screen,
 * a dialog, the page behind a dialog, or the next row of a list. So the spot that was last tapped ignores
 * touches for a moment after the tap, and again whenever a control appears, changes or goes at that spot.
 * The rest of the screen answers at once.
 */
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import { createStore, useStore } from 'zustand';
import { Directed } from './direction';

const GUARD_MS = 500;
/** How far from the first tap a thumb's second one may land. */
const GUARD_RADIUS = 32;

/** Measured from the corner of the window. */
interface Point {
  x: number;
  y: number;
}

const store = createStore<{ lastTap: Point | null; guarding: boolean }>(() => ({
  lastTap: null,
  guarding: false,
}));
let timer: ReturnType<typeof setTimeout> | undefined;

/** Guards this spot in place of the last one. With null, no spot is guarded. */
export function guardSpot(tap: Point | null): void {
  clearTimeout(timer);
  store.setState({ lastTap: tap, guarding: tap !== null });
  if (tap) timer = setTimeout(() => store.setState({ guarding: false }), GUARD_MS);
}

export function isGuarded({ x, y }: Point): boolean {
  const { lastTap, guarding } = store.getState();
  if (!lastTap || !guarding) return false;
  return Math.max(Math.abs(x - lastTap.x), Math.abs(y - lastTap.y)) < GUARD_RADIUS;
}

/** On a slow phone or link, what a tap brings about may be drawn long after it. */
export function guardIfUnderLastTap(control: HostInstance | null): void {
  const { lastTap } = store.getState();
  if (!lastTap || !control) return;
  const { left, right, top, bottom } = control.getBoundingClientRect();
  if (left <= lastTap.x && lastTap.x < right && top <= lastTap.y && lastTap.y < bottom) guardSpot(lastTap);
}

/** Covers the guarded spot, so that nothing there looks pressed or takes the focus. Draw it last in each window. */
export function TapGuard(): ReactElement | null {
  const spot = useStore(store, ({ lastTap, guarding }) => (guarding ? lastTap : null));
  const [origin, setOrigin] = useState<Point>({ x: 0, y: 0 });
  const measure = useCallback((layer: View | null) => {
    if (layer) setOrigin(layer.getBoundingClientRect());
  }, []);
  if (!spot) return null;
  return (
    <Directed ref={measure} dir="ltr" style={styles.layer}>
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        // A third tap is ignored like the second.
        onResponderGrant={() => guardSpot(spot)}
        style={[styles.spot, { left: spot.x - origin.x, top: spot.y - origin.y }]}
      />
    </Directed>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  spot: { position: 'absolute', width: 2 * GUARD_RADIUS, height: 2 * GUARD_RADIUS, margin: -GUARD_RADIUS },
});
