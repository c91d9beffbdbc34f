// Renders the PNG files in mobile/assets from the SVG files in mobile/assets/source.
import path from 'node:path';
import sharp from 'sharp';
import { MOBILE_DIRECTORY } from './paths.mjs';

const ASSET_DIRECTORY = path.join(MOBILE_DIRECTORY, 'assets');

// Android masks an adaptive icon to 61% of its width, and a splash icon to a circle of 67%.
const ICONS = [
  { name: 'icon', source: 'logo', size: 1024, scale: 0.78, isOpaque: true },
  { name: 'adaptive-icon-background', source: 'background', size: 432, scale: 1 },
  { name: 'adaptive-icon-foreground', source: 'logo', size: 1024, scale: 0.52 },
  { name: 'adaptive-icon-monochrome', source: 'logo-monochrome', size: 1024, scale: 0.52 },
  { name: 'notification-icon', source: 'logo-monochrome', size: 96, scale: 1 },
  { name: 'splash-icon', source: 'logo', size: 1024, scale: 0.8 },
];

function loadSource(name, size) {
  return sharp(path.join(ASSET_DIRECTORY, 'source', `${name}.svg`)).resize(size);
}

async function renderIcon({ name, source, size, scale, isOpaque }) {
  const foreground = await loadSource(source, 2 * Math.round((size * scale) / 2)).toBuffer();
  const canvas = isOpaque
    ? loadSource('background', size).removeAlpha()
    : sharp({ create: { width: size, height: size, channels: 4, background: 'transparent' } });
  await canvas.composite([{ input: foreground }]).toFile(path.join(ASSET_DIRECTORY, `${name}.png`));
}

await Promise.all(ICONS.map(renderIcon));
