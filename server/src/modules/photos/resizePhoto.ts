import sharp from 'sharp';
import { DomainError } from '../../domain/errors/DomainError.js';
import type { PhotoSize } from './photos.schemas.js';

const MAX_INPUT_PIXEL_COUNT = 4096 * 4096;
const LARGE_EDGE_PIXELS = 1200;
const THUMBNAIL_EDGE_PIXELS = 360;
const WEBP_OPTIONS = { quality: 78, effort: 2 };

// An upload is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);
// Uploads are untrusted, so every other decoder, such as SVG and TIFF, is disabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });

/** Returns `file` as WebP in each size, with its EXIF orientation applied and its metadata removed. */
export async function resizePhoto(file: Buffer): Promise<Record<PhotoSize, Buffer>> {
  try {
    const large = await sharp(file, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true })
      .resize(LARGE_EDGE_PIXELS, LARGE_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .webp(WEBP_OPTIONS)
      .toBuffer();
    // The clients crop a thumbnail to fill its frame, so the limit applies to its shorter edge.
    const thumbnail = await sharp(large)
      .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, { fit: 'outside', withoutEnlargement: true })
      .webp(WEBP_OPTIONS)
      .toBuffer();
    return { thumbnail, large };
  } catch (error) {
    throw new DomainError(
      'PHOTO_INVALID',
      `file must be a JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXEL_COUNT} pixels: ${String(error)}`,
    );
  }
}
