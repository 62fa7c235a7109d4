// Times how long the real client holds the screen up. Each activity also checks that its work was done.
import { LIMITS } from '@crop-pool/core';
import { expect } from 'chai';
import { createMemoryPorts, launch, type Respond } from '../ports';
import { longestBlockMs } from './longest-block';
import {
  MY_KG,
  PHRASE,
  POOL_ID,
  sampleServer,
  sealingPool,
  settledPool,
  USUAL_FARMERS,
} from './sample-server';

const SECRETS = { phrase: PHRASE, pin: '2468' };

async function restoredPhone(respond: Respond) {
  const ports = createMemoryPorts(respond);
  const device = await launch(ports);
  const farmer = await device.restore(SECRETS);
  await farmer.sync();
  return { ports, device, farmer };
}

async function createIdentity() {
  const device = await launch(createMemoryPorts());
  return longestBlockMs(async () => {
    await device.createIdentity({ ...SECRETS, phrase: device.newPhrase(), alias: 'Farmer 1' });
    device.stop();
  });
}

/** With the search for the sealed quantity. */
function restore() {
  const answers = sealingPool(USUAL_FARMERS)({});
  return longestBlockMs(async () => {
    const { device, farmer } = await restoredPhone(sampleServer(() => answers).respond);
    expect(farmer.store.getState().pools[POOL_ID]!.opening).to.include({ qtyKg: MY_KG });
    device.stop();
  });
}

async function signIn() {
  const answers = sealingPool(USUAL_FARMERS)(null);
  const { received, respond } = sampleServer(() => answers);
  const { device, farmer } = await restoredPhone(respond);
  delete received['/v1/session'];
  const blockMs = await longestBlockMs(() => farmer.sync());
  expect(received).to.have.property('/v1/session');
  device.stop();
  return blockMs;
}

/** With the photo, and the opening encrypted for each neighbour. */
async function seal() {
  const withEntry = sealingPool(USUAL_FARMERS);
  const { received, respond } = sampleServer(({ '/v1/seal': sealed, '/v1/attachPhoto': photo }) =>
    withEntry(sealed ? { ...sealed, id: sealed.entryId, photoStored: !!photo } : null),
  );
  const { ports, device, farmer } = await restoredPhone(respond);
  ports.files.values.set('camera.jpg', ports.randomBytes(200));
  const blockMs = await longestBlockMs(async () => {
    await farmer.seal({
      poolId: POOL_ID,
      qtyKg: MY_KG,
      grade: 'A',
      photoUri: 'camera.jpg',
      autoReveal: true,
    });
    await farmer.sync();
  });
  expect(received['/v1/leaveCopies'].copies).to.have.length(LIMITS.openingCopies);
  device.stop();
  return blockMs;
}

async function restoreAndCheckLargePool() {
  const answers = settledPool(500);
  let phone: Awaited<ReturnType<typeof restoredPhone>>;
  const restoreLargePool = await longestBlockMs(async () => {
    phone = await restoredPhone(sampleServer(() => answers).respond);
  });
  const checkLargePool = await longestBlockMs(async () => {
    const { checks } = await phone.farmer.checkPool(POOL_ID);
    expect(checks.filter(({ outcome }) => outcome === 'failed')).to.eql([]);
    phone.device.stop();
  });
  return { restoreLargePool, checkLargePool };
}

/** In milliseconds, by activity. */
export default async function longestBlocks() {
  return {
    createIdentity: await createIdentity(),
    restore: await restore(),
    signIn: await signIn(),
    seal: await seal(),
    ...(await restoreAndCheckLargePool()),
  };
}
