const CHARACTER_WIDTH = 12;
const TEXT_HEIGHT = 20;
const LINE_HEIGHT = 32;

/** The words that OCR would find in `text`, set in a monospaced font. Three or more spaces separate cells. */
export const layOutWords = (text, confidence = 95) => text.split('\n').flatMap((line, lineIndex) => [...line.matchAll(/\S+/g)].map((match) => ({
  text: match[0],
  confidence,
  left: match.index * CHARACTER_WIDTH,
  right: (match.index + match[0].length) * CHARACTER_WIDTH,
  top: lineIndex * LINE_HEIGHT,
  bottom: lineIndex * LINE_HEIGHT + TEXT_HEIGHT,
})));
