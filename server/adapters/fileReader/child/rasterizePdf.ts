import {createRequire} from 'node:module';
import path from 'node:path';
import {createCanvas} from '@napi-rs/canvas';
import {MAX_DOCUMENT_PAGES} from '@repside/contract/verification';
import {getDocument, type PDFPageProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp, {type Sharp} from 'sharp';
import {FileError} from '#server/ports/FileReader';
import {MAX_INPUT_PIXELS, MAX_PAGE_SIDE} from './renderLimits';

const PDFJS_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

const LOAD_OPTIONS = {
  cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
  standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
  wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
  isEvalSupported: false,
  maxImageSize: MAX_INPUT_PIXELS,
};

async function rasterizePage(page: PDFPageProxy): Promise<Sharp> {
  const size = page.getViewport({scale: 1});
  const viewport = page.getViewport({scale: MAX_PAGE_SIDE / Math.max(size.width, size.height)});
  const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
  await page.render({canvas: canvas as unknown as HTMLCanvasElement, viewport}).promise;
  page.cleanup();
  const {data, width, height} = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return sharp(data, {raw: {width, height, channels: 4}});
}

/** Draws every page. The text layer is not used, because it can differ from what a person sees. */
export async function* rasterizePdf(file: Buffer): AsyncGenerator<Sharp> {
  const loadingTask = getDocument({...LOAD_OPTIONS, data: new Uint8Array(file)});
  try {
    const pdf = await loadingTask.promise;
    if (pdf.numPages === 0) throw new FileError('damaged');
    if (pdf.numPages > MAX_DOCUMENT_PAGES) throw new FileError('too_many_pages');
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) yield await rasterizePage(await pdf.getPage(pageNumber));
  } catch (error) {
    throw (error as Error).name === 'PasswordException' ? new FileError('encrypted') : error;
  } finally {
    await loadingTask.destroy();
  }
}
