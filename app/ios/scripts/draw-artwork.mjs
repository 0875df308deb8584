// Draws the app icon and the launch screen's mark: node app/ios/scripts/draw-artwork.mjs
import {join} from 'node:path';
import sharp from 'sharp';

const ASSETS = join(import.meta.dirname, '../WorkoutPartner/Images.xcassets');
const [CYAN, MAGENTA, INK] = ['#00AEEF', '#C6168D', '#212121'];
const LAUNCH_POINTS = 200;

const ring = (x, colour, clip = '') => `
  <g fill="none" ${clip}>
    <circle cx="${x}" cy="512" r="215" stroke="${INK}" stroke-width="132"/>
    <circle cx="${x}" cy="512" r="215" stroke="${colour}" stroke-width="92"/>
  </g>`;

// The top of the first ring is drawn again over the second, which links them.
const mark = Buffer.from(`
  <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <clipPath id="top"><rect width="1024" height="512"/></clipPath>
    ${ring(382, CYAN)}${ring(642, MAGENTA)}${ring(382, CYAN, 'clip-path="url(#top)"')}
  </svg>`);

// The App Store refuses an icon with an alpha channel.
await sharp(mark)
  .flatten({background: INK})
  .toFile(join(ASSETS, 'AppIcon.appiconset/icon.png'));

for (const scale of [2, 3]) {
  await sharp(mark)
    .resize(LAUNCH_POINTS * scale)
    .toFile(join(ASSETS, `LaunchMark.imageset/mark@${scale}x.png`));
}
