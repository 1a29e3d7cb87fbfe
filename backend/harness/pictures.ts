// Pictures that pass for photos.
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** A JPEG of soft random blotches, different each time. */
export function createPicture(width = 800, height = 600): Promise<Buffer> {
  return sharp(randomBytes(8 * 6 * 3), { raw: { width: 8, height: 6, channels: 3 } })
    .resize(width, height, { fit: 'fill' })
    .jpeg()
    .toBuffer();
}
