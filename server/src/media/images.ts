import { LIMITS, type ImageSize, type StoredImage } from '@repair-record/core';
import sharp from 'sharp';
import type { AppContext } from '../context';
import { ApiError } from '../http/apiError';

// Each image is read once, so the cache would only hold memory.
sharp.cache(false);

const SIGNATURES = { jpeg: 'ffd8ff', png: '89504e47' };

interface DisplayCopy extends ImageSize {
  contentType: string;
  bytes: Buffer;
}

function refuseDamaged(): never {
  throw new ApiError(422, 'image-damaged', 'The image is damaged or incomplete.');
}

// Decoding can take hundreds of megabytes, so images take turns.
let decoding: Promise<unknown> = Promise.resolve();

/** Upright, in sRGB, on white, without metadata, and no larger than a tablet can show. */
async function makeDisplayCopy(original: Buffer): Promise<DisplayCopy> {
  const start = original.toString('hex', 0, 4);
  const format = (['jpeg', 'png'] as const).find((name) => start.startsWith(SIGNATURES[name]));
  if (!format) throw new ApiError(415, 'not-an-image', 'The file is not a JPEG or PNG image.');

  const image = sharp(original, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = (await image.metadata().catch(refuseDamaged)).autoOrient;
  if (width * height > LIMITS.imagePixels) {
    const message = `The image has more than ${LIMITS.imagePixels / 1e6} megapixels.`;
    throw new ApiError(413, 'image-too-many-pixels', message);
  }
  image.flatten({ background: '#ffffff' }).resize({
    width: LIMITS.displayEdgePx,
    height: LIMITS.displayEdgePx,
    fit: 'inside',
    withoutEnlargement: true,
    fastShrinkOnLoad: false,
  });
  // A PNG stays lossless and a JPEG keeps colour at full resolution, so thin lines stay crisp.
  if (format === 'png') image.png();
  else image.jpeg({ quality: 92, chromaSubsampling: '4:4:4' });

  const encoded = decoding.then(() => image.toBuffer());
  decoding = encoded.then(
    () => {},
    () => {},
  );
  const bytes = await encoded.catch(refuseDamaged);
  return { bytes, contentType: `image/${format}`, widthPx: width, heightPx: height };
}

/** Checks and stores a JPEG or PNG. `restored` puts a device's copy back as it was known. */
export async function storeImage(
  { files }: AppContext,
  companyId: string,
  original: Buffer,
  restored?: ImageSize & { ref: string },
): Promise<StoredImage> {
  const { bytes, ...copy } = await makeDisplayCopy(original);
  const file = { ...copy, ...restored, companyId, kind: 'image' } as const;
  const { ref } = await files.save(file, bytes);
  return { imageRef: ref, widthPx: file.widthPx, heightPx: file.heightPx };
}
