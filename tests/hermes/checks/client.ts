import {
  payoutSheet,
  commit,
  entrySalt,
  identityFromPhrase,
  SERVER_TIME_HEADER,
  signInMessage,
} from '@crop-pool/core';
import { ed25519 } from '@noble/curves/ed25519.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import { expect } from 'chai';
import storedPhone from '../../upgrades/fixtures/0.1.0/phone.json';
import reads from '../../upgrades/fixtures/0.1.0/reads.json';
import { farmers, pools, savedAtMs } from '../../upgrades/fixtures/0.1.0/sales.json';
import { createMemoryPorts, launch, noSignal, type Respond } from '../ports';

const { phrase, farmerId, alias } = farmers[1];
const { pin } = storedPhone;
const NONCE = 'ab'.repeat(16);

/** Reads get what release 0.1.0 answered this farmer, with any entry sealed since. Every write is taken, and kept in `received` by its path. */
function recordedServer() {
  const received: Record<string, any[]> = {};
  const answers: Record<string, unknown> = {
    ...Object.fromEntries(
      reads.filter(({ farmer }) => farmer === 1).map(({ path, answer }) => [path, answer]),
    ),
    '/v1/nonce': { nonce: NONCE },
    '/v1/session': { token: 'token', alias },
    '/v1/pools': { pools: [{ id: pools.seal.id, version: 1 }] },
  };
  function showEntry(photoStored: boolean) {
    const { poolId, entryId: id, commitment, photoHash } = received['/v1/seal']![0];
    const view: any = answers[`/v1/pools/${poolId}`];
    const sealed = {
      status: 'sealed',
      sackId: '0'.repeat(24),
      sealedAtMs: savedAtMs,
      qtyKg: null,
      grade: null,
    };
    const myEntry = { ...sealed, id, commitment, photoHash, photoStored };
    answers[`/v1/pools/${poolId}`] = { ...view, base: { ...view.base, myEntry } };
  }
  const respond: Respond = ({ method, url, body = '' }) => {
    const path = url.split('?')[0]!;
    if (body) (received[path] ??= []).push(typeof body === 'string' ? JSON.parse(body) : body);
    if (path === '/v1/seal' || path === '/v1/attachPhoto') showEntry(path === '/v1/attachPhoto');
    return {
      // HEAD asks after an upload, and none has begun.
      status: method === 'HEAD' ? 404 : 200,
      headers: { [SERVER_TIME_HEADER]: String(savedAtMs), 'upload-offset': String(body.length) },
      body: JSON.stringify(answers[path] ?? { result: {} }),
    };
  };
  return { received, respond };
}

export const clientChecks = {
  async 'the phone that release 0.1.0 stored opens with no signal'() {
    const ports = createMemoryPorts();
    for (const [key, text] of Object.entries(storedPhone.storage)) ports.storage.values.set(key, text);
    for (const [name, text] of Object.entries(storedPhone.files))
      ports.files.values.set(
        name,
        Uint8Array.from(atob(text), (char) => char.charCodeAt(0)),
      );
    const device = await launch(ports);
    const farmer = device.farmer(farmerId);
    await farmer.unlock(pin);
    await farmer.sync();

    const state = farmer.store.getState();
    expect(await farmer.showPhrase(pin)).to.equal(phrase);
    expect(Object.values(state.pools).filter(({ view }) => view)).to.have.length(10);
    expect(state.pools[pools.settled.id]!.view!.myShare!.totalMinor).to.equal(
      BigInt(pools.settled.sellers[0]!.totalMinor),
    );
    expect(
      payoutSheet(state.pools[pools.settled.id]!.view!)!.rows.reduce((sum, row) => sum + row.totalMinor, 0n),
    ).to.equal(BigInt(pools.settled.bidMinor));
    const standing = (actions: { requestId: string }[]) =>
      actions.map(({ requestId }) => requestId).filter((id) => id !== storedPhone.overruled);
    expect(standing(state.outbox)).to.eql(standing(JSON.parse(storedPhone.storage.outbox).actions));
    device.stop();
  },

  async 'a seal made with no signal outlasts a restart, and is then sent once with its photo'() {
    const server = recordedServer();
    let hasSignal = true;
    const ports = createMemoryPorts((request) => (hasSignal ? server.respond : noSignal)(request));
    const poolId = pools.seal.id;
    const photo = ports.randomBytes(200);
    const device = await launch(ports);
    const farmer = await device.restore({ phrase, pin });
    await farmer.sync();

    hasSignal = false;
    ports.files.values.set('camera.jpg', photo);
    await farmer.seal({ poolId, qtyKg: 120, grade: 'A', photoUri: 'camera.jpg', autoReveal: true });
    await farmer.sync();
    device.stop();
    hasSignal = true;
    const restarted = await launch(ports);
    await restarted.sync();
    expect(restarted.farmer(farmerId).store.getState().outbox).to.eql([]);
    restarted.stop();

    const { '/v1/session': sessions, '/v1/uploads': uploads, '/v1/seal': seals } = server.received;
    expect(
      ed25519.verify(hexToBytes(sessions![0].signature), signInMessage(NONCE), hexToBytes(farmerId)),
    ).to.equal(true);
    expect(uploads).to.eql([photo]);
    expect(seals).to.have.length(1);
    const { entryId, photoHash, commitment } = seals![0];
    const salt = entrySalt(identityFromPhrase(phrase).seed, poolId, entryId);
    expect(commitment).to.equal(commit({ poolId, farmerId, photoHash }, { qtyKg: 120, grade: 'A', salt }));
  },
};
