import { followFingers, fingersAt, MAX_SCALE, WHOLE_PHOTO, zoomBy } from './zoom';

const frame = { width: 360, height: 240 };

test('a pinch keeps the spot between the fingers where it is', () => {
  const from = fingersAt([
    { x: 40, y: 20 },
    { x: 80, y: 20 },
  ]);
  const to = fingersAt([
    { x: 0, y: 20 },
    { x: 120, y: 20 },
  ]);
  expect(followFingers(WHOLE_PHOTO, from, to, frame)).toEqual({ scale: 3, x: -120, y: -40 });
});

test('one finger drags an enlarged photo as far as its edge', () => {
  const zoom = zoomBy(WHOLE_PHOTO, 2, frame);
  const dragged = followFingers(zoom, fingersAt([{ x: 0, y: 0 }]), fingersAt([{ x: 500, y: -30 }]), frame);
  expect(dragged).toEqual({ scale: 2, x: 180, y: -30 });
});

test('an upright photo cannot be dragged out into the margins beside it', () => {
  const upright = { ...frame, photoAspect: 3 / 4 };
  const dragged = followFingers(
    zoomBy(WHOLE_PHOTO, 4, upright),
    fingersAt([{ x: 0, y: 0 }]),
    fingersAt([{ x: 900, y: 900 }]),
    upright,
  );
  expect(dragged).toEqual({ scale: 4, x: 180, y: 360 });
});

test('zooming stops at the whole photo and at the largest scale', () => {
  expect(zoomBy({ scale: 2, x: 100, y: -50 }, 0.1, frame)).toEqual(WHOLE_PHOTO);
  expect(zoomBy(WHOLE_PHOTO, 100, frame).scale).toBe(MAX_SCALE);
});
