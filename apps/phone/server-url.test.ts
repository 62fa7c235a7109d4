import { serverUrlSetting } from './server-url';

test.each([
  ['https://Pool.example/', 'production', 'https://pool.example'],
  [' https://pool.example:8443\n', undefined, 'https://pool.example:8443'],
  ['http://localhost:3000', 'development', 'http://localhost:3000'],
])('takes %j (%s)', (SERVER_URL, NODE_ENV, origin) => {
  expect(serverUrlSetting({ SERVER_URL, NODE_ENV })).toBe(origin);
});

test.each([
  [undefined, 'development', 'Set SERVER_URL'],
  ['http://pool.example', 'production', 'must start with https://'],
  ['http://pool.example', undefined, 'must start with https://'],
  ['pool.example', 'production', 'such as https://'],
  ['https://pool.example/v1', 'production', 'nothing after the host'],
  ['https://name:secret@pool.example', 'production', 'such as https://'],
])('refuses %j (%s)', (SERVER_URL, NODE_ENV, message) => {
  expect(() => serverUrlSetting({ SERVER_URL, NODE_ENV })).toThrow(message);
});
