import sharp, {type Sharp} from 'sharp';

/** One byte per pixel, row by row. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export const WHITE = 255;

export const createPipeline = ({pixels, width, height}: GrayImage): Sharp => sharp(pixels, {raw: {width, height, channels: 1}});

export async function renderGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const {data, info} = await pipeline.toColourspace('b-w').raw().toBuffer({resolveWithObject: true});
  return {pixels: data, width: info.width, height: info.height};
}

export const createBlankImage = (width: number, height: number): GrayImage => ({pixels: new Uint8Array(width * height).fill(WHITE), width, height});

export const rotateHalfTurn = (image: GrayImage): GrayImage => ({...image, pixels: image.pixels.toReversed()});
