import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { palettes } from '../apps/mobile/src/ui/tokens';
import { appFolder } from './support/run';

const { light, dark } = palettes;

// A child's T-shirt with a heart on it, centred on a 100-unit square.
const SHIRT =
  'M37 10c2 6 7 9 13 9s11-3 13-9l11 3c3 1 5 2 7 5l14 18c1.5 2 1 4-1 5.5L84 49c-2 1.5-4 1-5.5-1' +
  'L75 44v40c0 4-2 6-6 6H31c-4 0-6-2-6-6V44l-3.5 4c-1.5 2-3.5 2.5-5.5 1L6 41.5C4 40 3.5 38 5 36' +
  'l14-18c2-3 4-4 7-5z';
const HEART =
  'M50 66C42 60 35 54.5 35 47a8.2 8.2 0 0 1 15-4.5A8.2 8.2 0 0 1 65 47c0 7.5-7 13-15 19z';

interface Icon {
  pixels: number;
  /** The share of the width that the shirt takes. */
  scale: number;
  shirt: string;
  /** Without a colour, the heart is a hole. */
  heart?: string;
  ground?: string;
  corner?: number;
}

const onGreen = { shirt: light.background, heart: light.accent, ground: light.primary };

const icons: Record<string, Icon> = {
  'assets/icons/icon.png': { ...onGreen, pixels: 1024, scale: 0.7 },
  // Android may crop an adaptive icon to a circle 61% as wide.
  'assets/icons/adaptive.png': { ...onGreen, ground: undefined, pixels: 1024, scale: 0.48 },
  'assets/icons/monochrome.png': { shirt: '#FFF', pixels: 1024, scale: 0.48 },
  'assets/icons/notification.png': { shirt: '#FFF', pixels: 96, scale: 0.95 },
  'assets/icons/splash.png': { shirt: light.primary, pixels: 1024, scale: 0.7 },
  'assets/icons/splash-dark.png': { shirt: dark.primary, pixels: 1024, scale: 0.7 },
  'assets/icons/favicon.png': { ...onGreen, pixels: 96, scale: 0.8, corner: 22 },
  'public/icons/apple-touch-icon.png': { ...onGreen, pixels: 180, scale: 0.7 },
  'public/icons/192.png': { ...onGreen, pixels: 192, scale: 0.7, corner: 22 },
  'public/icons/512.png': { ...onGreen, pixels: 512, scale: 0.7, corner: 22 },
  'public/icons/maskable.png': { ...onGreen, pixels: 512, scale: 0.6 },
};

function draw({ pixels, scale, shirt, heart, ground = 'none', corner = 0 }: Icon): string {
  const margin = 50 * (1 - scale);
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
      <rect width="100" height="100" rx="${corner}" fill="${ground}"/>
      <g transform="translate(${margin} ${margin}) scale(${scale})">
        <path d="${heart ? SHIRT : SHIRT + HEART}" fill="${shirt}" fill-rule="evenodd"/>
        <path d="${HEART}" fill="${heart ?? 'none'}"/>
      </g>
    </svg>`;
}

for (const [name, icon] of Object.entries(icons)) {
  const file = path.join(appFolder, name);
  await mkdir(path.dirname(file), { recursive: true });
  const image = sharp(Buffer.from(draw(icon)));
  // The App Store refuses an icon with an alpha channel.
  await (icon.ground && !icon.corner ? image.removeAlpha() : image).png().toFile(file);
}
