// The sample's news pictures, drawn from rectangles and discs.
import sharp from 'sharp';

const box = (x, y, width, height, fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
const disc = (x, y, radius, fill) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const several = (count, shapeAt) => Array.from({ length: count }, (_, index) => shapeAt(index)).flat();

const SCENES = {
  library: [
    box(0, 0, 960, 540, '#f6e3cf'),
    disc(800, 120, 64, '#f2b880'),
    box(210, 190, 540, 280, '#912238'),
    box(180, 160, 600, 36, '#6d1a2a'),
    ...several(6, (i) => [box(246 + i * 84, 226, 48, 76, '#ffe6a8'), box(246 + i * 84, 336, 48, 76, '#ffe6a8')]),
    box(0, 460, 960, 80, '#7c9473'),
  ],
  nightSky: [
    box(0, 0, 960, 540, '#1c2750'),
    ...several(28, (i) => disc((i * 347 + 40) % 960, (i * i * 53 + 30) % 360, 2 + (i % 3), '#f4f1e1')),
    disc(660, 150, 70, '#f4e9c1'),
    disc(688, 132, 64, '#1c2750'),
    disc(380, 380, 92, '#c9d2e6'),
    box(288, 380, 184, 160, '#98a4c2'),
    disc(480, 1500, 1040, '#10172f'),
  ],
  ginkgo: [
    box(0, 0, 960, 540, '#d9ecf2'),
    box(0, 440, 960, 100, '#d9b86c'),
    ...several(4, (i) => [
      box(128 + i * 226, 280, 22, 180, '#6b4a35'),
      disc(139 + i * 226, 230, 104, '#e8b02e'),
      disc(116 + i * 226, 200, 58, '#f4cd55'),
    ]),
  ],
};

/** Each scene as WebP bytes, by name. */
export async function drawPictures() {
  const drawn = Object.entries(SCENES).map(async ([name, shapes]) => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">${shapes.join('')}</svg>`;
    return [name, await sharp(Buffer.from(svg)).webp().toBuffer()];
  });
  return Object.fromEntries(await Promise.all(drawn));
}
