import { awaitsConfirmation, countedKg, isUnusuallyHeavy } from './delivery';

test('a weight is unusual only above 110% of the promise', () => {
  expect([0, 495, 496, 4500].map((kg) => isUnusuallyHeavy(kg, 450))).toEqual([false, false, true, true]);
});

test.each([
  [null, null, false],
  [0, null, true],
  [90, 90, false],
  [95, 90, true],
])('recorded %p and confirmed %p awaits confirmation: %p', (recordedKg, confirmedKg, awaits) => {
  expect(awaitsConfirmation({ recordedKg, confirmedKg })).toBe(awaits);
});

test.each([
  [null, 100, 0],
  [0, 0, 0],
  [120, 120, 120],
])(
  'with %p of 100 kg confirmed, %i count at first and %i at settlement',
  (confirmedKg, provisional, final) => {
    const entry = { revealedKg: 100, confirmedKg };
    expect([countedKg(entry, false), countedKg(entry, true)]).toEqual([provisional, final]);
  },
);
