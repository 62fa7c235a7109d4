import { test } from '@playwright/test';
import { testContracts } from './suites';
import { startContractServer, type ContractServer } from './suites/server';
import { createNodePorts, type NodePorts } from '../../dev/node/ports';

let server: ContractServer;
let ports: NodePorts;

test.beforeAll(async () => (server = await startContractServer()));
test.afterAll(() => server.close());
test.beforeEach(() => (ports = createNodePorts({ serverUrl: server.url })));
test.afterEach(() => ports.http.close());

testContracts(test, {
  storage: () => ({ launch: () => ports.storage, loseKey: () => (ports.storage.fault = 'key_lost') }),
  files: () => ({
    serverUrl: server.url,
    launch: () => ports.files,
    capture: ports.files.capture,
    read: async (uri) => ports.files.values.get(uri.replace('memory:', ''))!,
  }),
  http: () => ports,
  sockets: () => ports,
  clock: () => ports,
  random: () => ports,
  online: () => ({ signal: ports.online, set: ports.online.set }),
  foreground: () => ({ signal: ports.foreground, set: ports.foreground.set }),
});
