import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import sharp from 'sharp';
import { jpegProblem } from '../../apps/server/src/foundation/photos/jpeg';
import { render } from '../../apps/server/src/foundation/photos/render';
import { produceJpeg } from '../../dev/kit';

test('a photo with flawed bytes is either refused at the seal or can be shown', async () => {
  const picture = sharp(await produceJpeg({ crop: 'beans', quality: 0.5, seed: 1 })).resize(96);
  for (const progressive of [false, true]) {
    const photo = await picture.jpeg({ progressive }).toBuffer();
    const flaw = fc.tuple(fc.nat(photo.length - 1), fc.oneof(fc.nat(255), fc.constant(0xff)));
    const flawed = fc.sample(fc.array(flaw, { minLength: 1, maxLength: 3 }), {
      seed: 1,
      numRuns: 150,
    });
    let shownCount = 0;
    for (const flaws of flawed) {
      const bytes = Buffer.from(photo);
      for (const [at, value] of flaws) bytes[at] = value;
      if (await jpegProblem(bytes)) continue;
      await expect(render(bytes, 'list'), JSON.stringify(flaws)).resolves.toBeInstanceOf(Buffer);
      shownCount++;
    }
    expect(shownCount).toBeGreaterThan(20);
  }
});
