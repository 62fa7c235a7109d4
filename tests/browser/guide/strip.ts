import sharp from 'sharp';

const GAP_PX = 28;

/** Screenshots of one height, side by side on a clear ground, each with the corners and edge of a screen. */
export async function strip(screenshots: Buffer[]) {
  const layers = [];
  let [left, tallest] = [0, 0];
  for (const screenshot of screenshots) {
    const { width, height } = await sharp(screenshot).metadata();
    const outline = (paint: string) =>
      Buffer.from(
        `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="22" ${paint}/></svg>`,
      );
    const framed = sharp(screenshot).composite([
      { input: outline('fill="none" stroke="#44574d" stroke-width="4"') },
      { input: outline(''), blend: 'dest-in' },
    ]);
    layers.push({ input: await framed.toBuffer(), left, top: 0 });
    left += width + GAP_PX;
    tallest = Math.max(tallest, height);
  }
  const ground = { width: left - GAP_PX, height: tallest, channels: 4, background: 'transparent' } as const;
  return sharp({ create: ground }).composite(layers);
}
