import { countBags, formatBags, kgInBags } from './bags';

test.each([
  [900, 90, 10, true],
  [225, 90, 2.5, true],
  [112, 45, 2.5, true],
  [230, 90, 2.5, false],
  [100, 90, 1, false],
  [5, 90, 0, false],
  [0, 90, 0, true],
])('%i kg in bags of %i kg is %d bags', (kg, bagKg, bags, exact) => {
  expect(countBags(kg, bagKg)).toEqual({ bags, exact });
});

test('bags that were typed are shown as the same bags', () => {
  for (let bagKg = 2; bagKg <= 120; bagKg++) {
    for (let bags = 0.5; bags <= 12; bags += 0.5) {
      expect(countBags(kgInBags(bags, bagKg), bagKg)).toEqual({ bags, exact: true });
    }
  }
});

test('a half is written as a fraction, and half a bag is singular', () => {
  expect(formatBags(0.5, 'en')).toEqual({ amount: '½', count: 1 });
  expect(formatBags(1200.5, 'en')).toEqual({ amount: '1,200½', count: 1200.5 });
  expect(formatBags(3, 'ar')).toEqual({ amount: '3', count: 3 });
});
