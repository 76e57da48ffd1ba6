// Turns a layout's HTML into the kind of file that a trainer would send.
import sharp from 'sharp';

const TABLE_SURFACES = ['#c9c2b4', '#2b2b30', '#f0f0f0', 'repeating-linear-gradient(4deg,#7a4a25 0 7px,#93602f 9px 20px,#6b3f1e 24px)'];

async function takeScreenshot(page, {width, height}, html) {
  await page.setViewportSize({width: Math.round(width), height: Math.round(height)});
  await page.setContent(`<body style="margin:0;height:100vh">${html}`);
  return page.screenshot();
}

async function printPdf(page, {width, height}, html) {
  await page.setContent(`<body style="margin:0;height:${height}px">${html}`);
  return page.pdf({width, height, printBackground: true, pageRanges: '1'});
}

async function takePhoto(page, {width, height}, html, faker) {
  const pickNumber = (limit) => faker.number.float({min: -limit, max: limit});
  const scene = `<div style="height:100%;display:grid;place-items:center;perspective:2200px;background:${faker.helpers.arrayElement(TABLE_SURFACES)}">
    <div style="width:${width}px;height:${height}px;transform:rotate(${pickNumber(7)}deg) rotateX(${pickNumber(7)}deg) rotateY(${pickNumber(7)}deg)">${html}</div></div>
    <div style="position:fixed;inset:0;background:linear-gradient(${pickNumber(180)}deg,transparent 35%,rgba(0,0,0,${0.25 + pickNumber(0.25)}) 70%)"></div>`;
  const {data, info} = await sharp(await takeScreenshot(page, {width: width * 1.25, height: height * 1.3}, scene))
    .resize(1800, 1800, {fit: 'inside'}).blur(0.7 + pickNumber(0.3)).raw().toBuffer({resolveWithObject: true});
  const noise = Array.from({length: 4099}, () => pickNumber(9));
  const noisyPixels = new Uint8ClampedArray(data).map((value, index) => value + noise[Math.floor(index / info.channels) % noise.length]);
  return sharp(noisyPixels, {raw: info}).rotate(faker.helpers.arrayElement([0, 0, 0, 90, 180, 270])).jpeg({quality: 72}).toBuffer();
}

async function scanToPdf(page, layout, html, faker) {
  const scan = await sharp(await takeScreenshot(page, layout, html)).rotate(faker.number.float({min: -3, max: 3}), {background: 'white'})
    .grayscale().blur(0.7).jpeg({quality: 65}).toBuffer();
  return printPdf(page, layout, `<img style="width:100%;height:100%;display:block" src="data:image/jpeg;base64,${scan.toString('base64')}">`);
}

const PHOTO = {name: 'photo', extension: 'jpg', capture: takePhoto};
const SCREENSHOT = {name: 'screenshot', extension: 'png', capture: takeScreenshot};
const TEXT_PDF = {name: 'text PDF', extension: 'pdf', capture: printPdf};
const SCANNED_PDF = {name: 'scanned PDF', extension: 'pdf', capture: scanToPdf};

export function listMedia({kind, isScreen}) {
  if (isScreen) return [SCREENSHOT];
  return kind === 'id' ? [PHOTO, PHOTO, PHOTO, SCREENSHOT, SCANNED_PDF] : [PHOTO, TEXT_PDF, SCANNED_PDF];
}
