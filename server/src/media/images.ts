import {
  cropPixels,
  LIMITS,
  turnCrop,
  turnSize,
  WHOLE_PICTURE,
  type Crop,
  type Framing,
  type ImageSize,
  type StoredImage,
} from '@repair-record/core';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import sharp, { type Metadata } from 'sharp';
import type { AppContext } from '../context';
import { ApiError } from '../http/apiError';
import { collectGarbage } from '../workers/collectGarbage';
import type { FileContent } from './durableFile';

// Each image is read once, so the cache would only hold memory.
sharp.cache(false);

const SIGNATURES = { jpeg: 'ffd8ff', png: '89504e47' };

/** What each EXIF orientation asks for: a turn clockwise, and then a mirror from left to right. */
const ORIENTATIONS: Record<number, [degrees: number, mirrored: boolean]> = {
  1: [0, false],
  2: [0, true],
  3: [180, false],
  4: [180, true],
  5: [90, true],
  6: [90, false],
  7: [270, true],
  8: [270, false],
};

function refuseDamaged(): never {
  throw new ApiError(422, 'image-damaged', 'The image is damaged or incomplete.');
}

async function formatOf(path: string) {
  const start = (await buffer(createReadStream(path, { end: 3 }))).toString('hex');
  const format = (['jpeg', 'png'] as const).find((name) => start.startsWith(SIGNATURES[name]));
  if (!format) throw new ApiError(415, 'not-an-image', 'The file is not a JPEG or PNG image.');
  return format;
}

/** Other images are read a strip at a time, but a progressive or interlaced one is held whole. */
function bytesHeldPerPixel({
  isProgressive,
  format,
  channels,
  depth,
  chromaSubsampling,
}: Metadata) {
  if (!isProgressive) return 0;
  if (format === 'png') return channels * (depth === 'ushort' ? 2 : 1);
  // Two bytes a sample. Subsampled colour has at most half as many samples as brightness.
  return 2 * (channels > 1 && chromaSubsampling?.startsWith('4:2') ? channels - 1 : channels);
}

function checkSize(metadata: Metadata): void {
  const pixels = metadata.width * metadata.height;
  if (pixels > LIMITS.imagePixels) {
    const message = `The image has more than ${LIMITS.imagePixels / 1e6} megapixels.`;
    throw new ApiError(413, 'image-too-many-pixels', message);
  }
  if (pixels * bytesHeldPerPixel(metadata) > LIMITS.imageDecodeBytes) {
    const message = 'The image is too large for a progressive JPEG or an interlaced PNG.';
    throw new ApiError(413, 'image-progressive-too-large', message);
  }
}

/** Where the framed part lies in the file's own rows, and how far it is turned in all. */
function locate({ turn, crop }: Framing, { width, height, orientation = 1 }: Metadata) {
  const [degrees, mirrored] = ORIENTATIONS[orientation];
  const [left, top, right, bottom] = turnCrop(crop, 360 - turn);
  const unmirrored: Crop = mirrored
    ? [1 - right, top, 1 - left, bottom]
    : [left, top, right, bottom];
  const part = cropPixels(turnCrop(unmirrored, 360 - degrees), {
    widthPx: width,
    heightPx: height,
  });
  return { part, size: turnSize({ widthPx: part.width, heightPx: part.height }, degrees + turn) };
}

// Decoding can take hundreds of megabytes, so images take turns.
let decoding: Promise<unknown> = Promise.resolve();

/** Upright, in sRGB, on white, without metadata, and no larger than a tablet can show. */
async function makeDisplayCopy(path: string, framing: Framing) {
  const format = await formatOf(path);
  const image = sharp(path, { failOn: 'error', limitInputPixels: false });
  const metadata = await image.metadata().catch(refuseDamaged);
  checkSize(metadata);

  const { part, size } = locate(framing, metadata);
  // In this order sharp turns the reduced copy. Turning first would hold the whole image in memory.
  image
    .extract(part)
    .resize({
      width: LIMITS.displayEdgePx,
      height: LIMITS.displayEdgePx,
      fit: 'inside',
      withoutEnlargement: true,
    })
    .autoOrient()
    .rotate(framing.turn)
    .flatten({ background: '#ffffff' });
  // A PNG stays lossless and a JPEG keeps colour at full resolution, so thin lines stay crisp.
  // Optimised coding would save an eighth of the bytes, for four times the memory.
  if (format === 'png') image.png();
  else image.jpeg({ quality: 92, chromaSubsampling: '4:4:4', optimiseCoding: false });

  const encoded = decoding.then(() => image.toBuffer());
  decoding = encoded.then(collectGarbage, collectGarbage);
  return { bytes: await encoded.catch(refuseDamaged), contentType: `image/${format}`, ...size };
}

interface Options {
  framing?: Framing;
  /** Puts a device's copy back as it was known. */
  restored?: ImageSize & { ref: string };
}

/** Checks and stores a JPEG or PNG. It waits for its turn on the disk. */
export async function storeImage(
  { files }: AppContext,
  companyId: string,
  original: FileContent,
  { framing = WHOLE_PICTURE, restored }: Options = {},
): Promise<StoredImage> {
  const { bytes, ...copy } = await files.hold(original, (path) => makeDisplayCopy(path, framing));
  const file = { ...copy, ...restored, companyId, kind: 'image' } as const;
  const { ref } = await files.save(file, bytes);
  return { imageRef: ref, widthPx: file.widthPx, heightPx: file.heightPx };
}
