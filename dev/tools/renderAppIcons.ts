// Rebuilds mobile/assets from the logo. Run with `npx tsx dev/tools/renderAppIcons.ts`.
import path from 'node:path';
import sharp from 'sharp';
import {LOGO_PATH} from '../../mobile/theme/logoPaths';
import {PALETTES} from '../../mobile/theme/palettes';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../mobile/assets');

const renderMark = (viewBox: string): Buffer =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}"><path d="${LOGO_PATH}" fill="#fff" fill-rule="evenodd"/></svg>`);

await sharp(renderMark('0 0 100 100')).flatten({background: PALETTES.light.accent}).toFile(path.join(ASSET_DIRECTORY, 'icon.png'));
// Android crops adaptive icons to their central two thirds.
await sharp(renderMark('-25 -25 150 150')).toFile(path.join(ASSET_DIRECTORY, 'mark.png'));
