import {sumBy} from 'es-toolkit';
import {type Component, paintComponent} from '../components';
import {createBlankImage, createPipeline, type GrayImage, renderGrayImage, WHITE} from '../GrayImage';
import {invertLevels} from '../morphology';
import {getPoint, rotatePoint, type RotatedBox} from '../RotatedBox';
import {type Candidate} from './Candidate';
import {type InkLayer, isInkAt} from './inkLayers';

const OCR_HEIGHT = 32;
const OCR_MARGIN = 10;
const SUPERSAMPLING = 3;
/** Relative to the height of a framed stamp, on each side. */
const FRAME_WIDTH = 0.17;
const MAX_TEXT_FILL = 0.6;
const MIN_OUTLINED_SHARE = 0.6;

/** The content of `box`, horizontal and in black and white. */
function sampleBox(layer: InkLayer, box: RotatedBox): GrayImage {
  const step = box.height / (OCR_HEIGHT * SUPERSAMPLING);
  const strip = createBlankImage(Math.ceil(box.width / step), OCR_HEIGHT * SUPERSAMPLING);
  const [stepX, stepY] = rotatePoint([step, 0], box.angleDegrees);
  for (let row = 0; row < strip.height; row++) {
    const [startX, startY] = getPoint(box, -box.width / 2, row * step - box.height / 2);
    for (let column = 0; column < strip.width; column++) {
      if (isInkAt(layer, startX + column * stepX, startY + column * stepY)) strip.pixels[row * strip.width + column] = 0;
    }
  }
  return strip;
}

function drawComponents({layer, box}: Candidate, components: Component[]): GrayImage {
  const image = createBlankImage(layer.image.width, layer.image.height);
  for (const component of components) paintComponent(image, component, 0);
  return sampleBox({...layer, image}, box);
}

/** Light letters on a solid stamp are inverted. */
const makeTextDark = (strip: GrayImage): GrayImage =>
  (strip.pixels.filter((level) => level < WHITE).length > MAX_TEXT_FILL * strip.pixels.length ? invertLevels(strip) : strip);

const enclosesArea = ({children, pixelCount}: Component): boolean => sumBy(children, (hole) => hole.pixelCount) > pixelCount / 3;

function drawVariants(candidate: Candidate): GrayImage[] {
  const {layer, box, letters} = candidate;
  if (letters.length === 0) {
    const frame = 2 * FRAME_WIDTH * box.height;
    return [box, {...box, width: box.width - frame, height: box.height - frame}].map((area) => makeTextDark(sampleBox(layer, area)));
  }
  // Every outlined letter encloses an area, whereas few solid ones do.
  const isOutlined = letters.filter(enclosesArea).length > MIN_OUTLINED_SHARE * letters.length;
  const filledLetters = isOutlined ? [drawComponents(candidate, letters.flatMap((letter) => [letter, ...letter.children]))] : [];
  return [drawComponents(candidate, letters), ...filledLetters];
}

/** The images with which to try to read `candidate`. They may be upside down. */
export const drawCandidate = (candidate: Candidate): Promise<GrayImage[]> => Promise.all(drawVariants(candidate).map((strip) =>
  renderGrayImage(createPipeline(strip).resize({height: OCR_HEIGHT})
    .extend({top: OCR_MARGIN, bottom: OCR_MARGIN, left: OCR_MARGIN, right: OCR_MARGIN, background: 'white'}))));
