// Reads uploaded pictures: decodes them safely, strips their metadata and measures them.
import { unreadableImage } from '@carpool/domain/refusals/account-refusals';
import { tooLarge } from '@carpool/domain/refusals/common-refusals';
import sharp, { type Sharp } from 'sharp';

const MAX_MEGAPIXELS = 64;
const KEPT_SIDE_PX = 1600;
const AVATAR_SIDE_PX = 320;
const THUMBNAIL_SIDE_PX = 128;

// Uploads reach only the decoders of the formats that cameras and pickers give.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });

/** An upright picture of at most 1,600 px a side, as RGB pixels with no metadata. */
export interface Picture {
  pixels: Buffer;
  width: number;
  height: number;
}

export async function decodePicture(upload: Buffer, field: string): Promise<Picture> {
  const refuse = (): never => {
    throw unreadableImage(field);
  };
  if (upload.length === 0) refuse();
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const { width, height } = await image.metadata().catch(refuse);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw tooLarge(field, { en: `${MAX_MEGAPIXELS} megapixels`, fr: `${MAX_MEGAPIXELS} mégapixels` });
  }
  const { data, info } = await image
    .resize(KEPT_SIDE_PX, KEPT_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuse);
  return { pixels: data, width: info.width, height: info.height };
}

function open({ pixels, width, height }: Picture): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export function toJpeg(picture: Picture): Promise<Buffer> {
  return open(picture).jpeg({ quality: 85 }).toBuffer();
}

export function toAvatarJpeg(picture: Picture): Promise<Buffer> {
  return open(picture).resize(AVATAR_SIDE_PX, AVATAR_SIDE_PX).jpeg().toBuffer();
}

/** Small square RGB pixels, which barely change when a picture is resized or saved again. */
export function toThumbnail(picture: Picture): Promise<Buffer> {
  return open(picture).resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, { fit: 'fill' }).raw().toBuffer();
}

/** The standard deviation of the most varied colour channel, from 0 (one flat colour) to 128. */
export async function measureContrast(picture: Picture): Promise<number> {
  const { channels } = await open(picture).stats();
  return Math.max(...channels.map((channel) => channel.stdev));
}

/** The root-mean-square difference between two thumbnails, from 0 to 255. */
export function measureDifference(first: Buffer, second: Buffer): number {
  const squares = first.reduce((sum, value, index) => sum + (value - second.readUInt8(index)) ** 2, 0);
  return Math.sqrt(squares / first.length);
}
