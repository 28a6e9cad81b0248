// Draws the icons and the splash picture from assets/mark.svg: node app/scripts/drawIcons.mjs
import {join} from 'node:path';
import sharp from 'sharp';

const asset = name => join(import.meta.dirname, '../assets', name);

async function drawMark(name, {size, markSize, background}) {
  const mark = await sharp(asset('mark.svg')).resize(markSize).png().toBuffer();
  await sharp({create: {width: size, height: size, channels: 4, background}})
    .composite([{input: mark}])
    .png({palette: true})
    .toFile(asset(name));
}

await drawMark('icon.png', {size: 1024, markSize: 880, background: '#0A1220'});
// Android may mask all but the middle 61 % of an adaptive icon.
await drawMark('mark.png', {size: 1024, markSize: 620, background: 'transparent'});
await drawMark('favicon.png', {size: 96, markSize: 96, background: 'transparent'});
