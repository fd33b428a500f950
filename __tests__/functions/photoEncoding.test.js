import { isBlurhashValid } from 'blurhash';
import sharp from 'sharp';

import { encodePhoto } from '../../functions/src/media/encodePhoto.js';
import {
  createCameraLikeImage,
  createNoiseImage,
  createSolidImage,
} from '../support/syntheticImages.js';

/** Firestore's 1 MiB document limit, less a margin for the metadata. */
const MAX_VARIANT_BYTES = 1_000_000;

/** Returns the bytes of the large and thumbnail variants of the sharp `image`. */
async function encodeVariants(image) {
  const { variants } = await encodePhoto(await image.toBuffer());
  return [variants.large.bytes, variants.thumbnail.bytes];
}

function readMetadata(variantBytes) {
  return Promise.all(variantBytes.map((bytes) => sharp(bytes).metadata()));
}

/** Asserts the RGB of one pixel, within 10 levels for lossy compression. */
async function expectPixel(bytes, { left, top }, expectedColor) {
  const pixel = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  expect([...pixel]).toEqual(expectedColor.map((value) => expect.closeTo(value, -1.3)));
}

test.each(['jpeg', 'png', 'webp'])(
  'a %s becomes a 1280 px JPEG and a 480 px WebP',
  async (format) => {
    const variants = await encodeVariants(createSolidImage(1600, 1200).toFormat(format));

    expect(await readMetadata(variants)).toMatchObject([
      { format: 'jpeg', width: 1280, height: 960 },
      { format: 'webp', width: 480, height: 360 },
    ]);
  },
);

test.each([
  ['48-megapixel', [8000, 6000], [1280, 960]],
  ['small', [300, 200], [300, 200]],
  ['one-pixel', [1, 1], [1, 1]],
  ['one-row', [5000, 1], [1280, 1]],
])('a %s photo of %j pixels is stored at %j', async (_label, size, [width, height]) => {
  const [large] = await readMetadata(await encodeVariants(createSolidImage(...size).jpeg()));

  expect(large).toMatchObject({ width, height });
});

test('a sideways photo is rotated upright', async () => {
  const redLeftHalf = createSolidImage(100, 100, 'red').extend({ right: 100, background: 'blue' });

  const variants = await encodeVariants(redLeftHalf.withMetadata({ orientation: 6 }).jpeg());

  for (const bytes of variants) {
    await expectPixel(bytes, { left: 50, top: 20 }, [255, 0, 0]);
    await expectPixel(bytes, { left: 50, top: 180 }, [0, 0, 255]);
  }
});

test('EXIF and GPS data are removed', async () => {
  const photo = createSolidImage(200, 100)
    .withExif({
      IFD0: { Make: 'Phone' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 27/1 36/1' },
    })
    .jpeg();

  const metadata = await readMetadata([await photo.toBuffer(), ...(await encodeVariants(photo))]);

  expect(metadata.map(({ exif }) => exif !== undefined)).toEqual([true, false, false]);
});

test('transparent pixels become white', async () => {
  const variants = await encodeVariants(createSolidImage(50, 50, 'transparent').png());

  for (const bytes of variants) await expectPixel(bytes, { left: 25, top: 25 }, [255, 255, 255]);
});

test.each([
  ['b-w', 'png'],
  ['rgb16', 'png'],
  ['cmyk', 'jpeg'],
])('a %s %s keeps its color', async (colorSpace, format) => {
  const image = createSolidImage(50, 50, '#808080').toColorspace(colorSpace).toFormat(format);
  const [red, green, blue] = await sharp(await image.toBuffer())
    .raw()
    .toBuffer();

  const [large] = await encodeVariants(image);

  await expectPixel(large, { left: 25, top: 25 }, [red, green, blue]);
});

test('the blurhash is valid', async () => {
  const { blurhash } = await encodePhoto(await createSolidImage(200, 100).png().toBuffer());

  expect(isBlurhashValid(blurhash)).toEqual({ result: true });
});

test.each([480, 1280])('full-contrast noise of %i px fits a Firestore document', async (edgePx) => {
  const noise = createNoiseImage(edgePx, edgePx).threshold(128).png();

  const variants = await encodeVariants(noise);

  expect(Math.max(...variants.map((bytes) => bytes.length))).toBeLessThan(MAX_VARIANT_BYTES);
});

test('24 thumbnails total at most 800 KB and a fifth of the large variants', async () => {
  const scene = await createCameraLikeImage(1400, 1050);
  let largeByteCount = 0;
  let thumbnailByteCount = 0;

  for (let index = 0; index < 24; index += 1) {
    const region = { left: index * 5, top: index * 3, width: 1280, height: 960 };
    const photo = scene.clone().extract(region).jpeg({ quality: 90 });
    const [large, thumbnail] = await encodeVariants(photo);
    largeByteCount += large.length;
    thumbnailByteCount += thumbnail.length;
  }

  expect(thumbnailByteCount).toBeLessThanOrEqual(800_000);
  expect(largeByteCount / thumbnailByteCount).toBeGreaterThanOrEqual(5);
});
