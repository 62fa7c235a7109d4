import { routeForLink } from './route-for-link';

test.each([
  ['https://pool.example/j/K7MQO2', 'croppool://join?code=K7MQO2'],
  ['https://pool.example/j/K7MQO2/?lang=sw&fbclid=1', 'croppool://join?code=K7MQO2'],
  ['https://pool.example/j/k7mqo2).', 'croppool://join?code=k7mqo2'],
  ['https://pool.example/j/%', 'croppool://join?code='],
  ['croppool://join?code=K7MQO2', 'croppool://join?code=K7MQO2'],
  ['croppool:///', 'croppool:///'],
])('%s opens %s', (path, route) => {
  expect(routeForLink({ path })).toBe(route);
});
