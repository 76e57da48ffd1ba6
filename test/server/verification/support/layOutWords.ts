const CHARACTER_WIDTH = 12;
const TEXT_HEIGHT = 20;
const LINE_HEIGHT = 32;
const HEADING_GROWTH = 4;
const HEADING_PREFIX = /^( *)# /;

/** The words that OCR would find in `text`, set in a monospaced font. Three or more spaces separate cells, and `# ` starts a line of large type. */
export const layOutWords = (text, confidence = 95) => text.split('\n').flatMap((line, lineIndex) => {
  const growth = HEADING_PREFIX.test(line) ? HEADING_GROWTH : 0;
  return [...line.replace(HEADING_PREFIX, '$1').matchAll(/\S+/g)].map((match) => ({
    text: match[0],
    confidence,
    left: match.index * CHARACTER_WIDTH,
    right: (match.index + match[0].length) * CHARACTER_WIDTH,
    top: lineIndex * LINE_HEIGHT - growth,
    bottom: lineIndex * LINE_HEIGHT + TEXT_HEIGHT + growth,
  }));
});
