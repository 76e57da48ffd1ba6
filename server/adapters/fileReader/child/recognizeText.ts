import sharp from 'sharp';
import {type PageText, type ReadingPass} from '#server/ports/FileReader';
import {evenLighting} from './evenLighting';
import {renderGrayImage} from './GrayImage';
import {recognizeWords} from './recognizeWords';
import {readStamps} from './stamps/readStamps';
import {separateInks} from './stamps/separateInks';
import {measureText} from './textGeometry';

sharp.cache(false);

export async function recognizeText(page: Buffer, pass: ReadingPass): Promise<PageText> {
  const evened = evenLighting(await renderGrayImage(sharp(page)));
  const geometry = measureText(evened);
  if (!geometry) return {words: [], stamps: []};

  // Stamps do not depend on the pass, so only the first one reads them.
  const [text, inks] = await Promise.all([recognizeWords(evened, geometry, pass), pass === 'standard' && separateInks(page, geometry.glyphSize)]);
  return {words: text.words, stamps: inks ? await readStamps(inks, text) : []};
}
