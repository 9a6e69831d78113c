import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { PALETTES } from '@/constants/colors';

const ICONS = [
  { path: 'assets/icon.png', sizePx: 1024, markScale: 1, cornerRadius: 0 },
  // Android crops an adaptive icon to its central 66%, and draws the background itself.
  { path: 'assets/adaptive-icon.png', sizePx: 1024, markScale: 0.7, cornerRadius: null },
  { path: 'assets/splash-icon.png', sizePx: 512, markScale: 1, cornerRadius: 24 },
  { path: 'assets/favicon.png', sizePx: 96, markScale: 1.15, cornerRadius: 24 },
  { path: 'public/icon-192.png', sizePx: 192, markScale: 0.9, cornerRadius: 0 },
  { path: 'public/icon-512.png', sizePx: 512, markScale: 0.9, cornerRadius: 0 },
];

const mark = readFileSync('assets/mark.svg', 'utf8');

for (const { path, sizePx, markScale, cornerRadius } of ICONS) {
  const background =
    cornerRadius === null
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${PALETTES.light.banner}"/>`;
  const offset = 50 * (1 - markScale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${background}<g transform="translate(${offset} ${offset}) scale(${markScale})">${mark}</g></svg>`;
  writeFileSync(path, new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render().asPng());
}
