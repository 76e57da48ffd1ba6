import {readFileSync} from 'node:fs';
import path from 'node:path';

export const resolveSpecimenPath = (fileName) => path.join(import.meta.dirname, 'files', fileName);

export const readSpecimen = (fileName) => readFileSync(resolveSpecimenPath(fileName));

/** A minimal PDF with one page for each list of lines, in a standard font that is not embedded. */
export function buildTextPdf(pages, {isInvisible = false} = {}) {
  const pageObjects = pages.flatMap((lines, index) => {
    const content = `BT /F1 14 Tf ${isInvisible ? 3 : 0} Tr 40 TL 72 740 Td ${lines.map((line) => `(${line})'`).join(' ')} ET`;
    return [
      `<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Resources<</Font<</F1 3 0 R>>>>/Contents ${5 + 2 * index} 0 R>>`,
      `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
    ];
  });
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((lines, index) => `${4 + 2 * index} 0 R`).join(' ')}]>>`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
    ...pageObjects,
  ];
  return Buffer.from(`%PDF-1.4\n${objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('')}trailer\n<</Root 1 0 R>>\n%%EOF`);
}
