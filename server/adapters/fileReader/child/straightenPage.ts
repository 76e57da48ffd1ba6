import {clamp} from 'es-toolkit';
import {type Box} from '#server/ports/FileReader';
import {getHeight, getLongerSide, getWidth} from './components';
import {createPipeline, type GrayImage, renderGrayImage, rotateHalfTurn, WHITE} from './GrayImage';
import {getPoint, type RotatedBox} from './RotatedBox';
import {type TextGeometry} from './textGeometry';

export interface PageSettings {
  /** The page is scaled so that its median letter has this size, in pixels. */
  glyphSize: number;
  /** Levels are stretched so that `blackLevel` becomes black and `whiteLevel` white. A low `whiteLevel` removes security patterns. */
  blackLevel: number;
  whiteLevel: number;
}

export interface StraightPage {
  image: GrayImage;
  /** The area of the original page that `image` shows. */
  source: RotatedBox;
}

const MAX_OCR_SIDE = 3600;

/** Crops, scales and deskews. The result may be upside down. */
export async function straightenPage(page: GrayImage, {angleDegrees, glyphSize, bounds}: TextGeometry, settings: PageSettings): Promise<StraightPage> {
  const scale = clamp(settings.glyphSize / glyphSize, 0.3, MAX_OCR_SIDE / getLongerSide(bounds));
  const scaled = await renderGrayImage(createPipeline(page)
    .extract({left: bounds.left, top: bounds.top, width: getWidth(bounds), height: getHeight(bounds)})
    .resize(Math.ceil(getWidth(bounds) * scale)));
  const gain = WHITE / (settings.whiteLevel - settings.blackLevel);
  const image = await renderGrayImage(createPipeline(scaled).rotate(-angleDegrees, {background: 'white'}).linear(gain, -gain * settings.blackLevel));
  const [x, y] = [(bounds.left + bounds.right) / 2, (bounds.top + bounds.bottom) / 2];
  return {image, source: {x, y, width: image.width / scale, height: image.height / scale, angleDegrees}};
}

export const flipPage = ({image, source}: StraightPage): StraightPage =>
  ({image: rotateHalfTurn(image), source: {...source, angleDegrees: source.angleDegrees + 180}});

/** Maps a box of the straightened image to the original page. */
export function mapToSource({image, source}: StraightPage, box: Box): RotatedBox {
  const scale = source.width / image.width;
  const [x, y] = getPoint(source, ((box.left + box.right - image.width) / 2) * scale, ((box.top + box.bottom - image.height) / 2) * scale);
  return {x, y, width: getWidth(box) * scale, height: getHeight(box) * scale, angleDegrees: source.angleDegrees};
}
