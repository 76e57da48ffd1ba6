import {type GrayImage, WHITE} from './GrayImage';

/** The van Herk running maximum along each row, whose cost does not depend on `radius`. The result is transposed. */
function dilateRows({pixels, width, height}: GrayImage, radius: number): GrayImage {
  const windowSize = 2 * radius + 1;
  const paddedRow = new Uint8Array(Math.ceil((width + 2 * radius) / windowSize) * windowSize);
  const prefixMaxima = new Uint8Array(paddedRow.length);
  const suffixMaxima = new Uint8Array(paddedRow.length);
  const result = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y++) {
    paddedRow.set(pixels.subarray(y * width, (y + 1) * width), radius);
    for (let start = 0; start < paddedRow.length; start += windowSize) {
      const end = start + windowSize - 1;
      let prefixMaximum = 0;
      let suffixMaximum = 0;
      for (let offset = 0; offset < windowSize; offset++) {
        prefixMaxima[start + offset] = prefixMaximum = Math.max(prefixMaximum, paddedRow[start + offset]!);
        suffixMaxima[end - offset] = suffixMaximum = Math.max(suffixMaximum, paddedRow[end - offset]!);
      }
    }
    for (let x = 0; x < width; x++) result[x * height + y] = Math.max(suffixMaxima[x]!, prefixMaxima[x + windowSize - 1]!);
  }
  return {pixels: result, width: height, height: width};
}

export function invertLevels(image: GrayImage): GrayImage {
  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) pixels[index] = WHITE - image.pixels[index]!;
  return {...image, pixels};
}

/** Each pixel becomes the brightest in the square of `radius` around it. */
export const dilateImage = (image: GrayImage, radius: number): GrayImage => dilateRows(dilateRows(image, radius), radius);

/** Each pixel becomes the darkest in the square of `radius` around it. */
export const erodeImage = (image: GrayImage, radius: number): GrayImage => invertLevels(dilateImage(invertLevels(image), radius));

/** A morphological closing that removes dark strokes up to `2 * radius` pixels wide. */
export const removeThinStrokes = (image: GrayImage, radius: number): GrayImage => erodeImage(dilateImage(image, radius), radius);
