import { currencyName, findCurrencies } from './currency-names';

test.each([
  ['en', 'kenya', 'KES', 'Kenyan shilling'],
  ['sw', 'shilingi tanz', 'TZS', 'Shilingi ya Tanzania'],
  ['hi', 'भारत', 'INR', 'भारतीय रुपया'],
  ['es', 'colombia', 'COP', 'Peso colombiano'],
  ['fr', 'franc guineen', 'GNF', 'Franc guinéen'],
  ['pt', 'mocambi', 'MZN', 'Metical moçambicano'],
  ['ar', 'الأردن', 'JOD', 'دينار أردني'],
  ['ar', 'egp', 'EGP', 'جنيه مصري'],
] as const)('in %s, "%s" finds %s', (language, typed, code, name) => {
  const found = findCurrencies(typed, language).map((each) => [each.code, currencyName(each, language)]);
  expect(found).toEqual([[code, name]]);
});
