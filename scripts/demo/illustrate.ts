import emoji from '@iconify-json/fluent-emoji-flat/icons.json';
import type { Picture } from '@hand-me-down/contract';
import sharp from 'sharp';
import { drawings } from './drawings';

const pastels = ['#FFEFC9', '#FFE3D9', '#DDF2EC', '#E4E5FB', '#DCEEFB'];

const icons: Record<string, { body: string } | undefined> = emoji.icons;

/** A stand-in for a parent's photo. Successive values of `shade` give different backgrounds. */
export async function illustrate(picture: string, shade: number): Promise<Picture> {
  const [name = '', flipped] = picture.split(':');
  const drawing = drawings[name] ?? icons[name]?.body;
  if (!drawing) throw new Error(`There is no illustration called ${name}`);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000" viewBox="-12 -12 56 56">
      <rect x="-12" y="-12" width="56" height="56" fill="${pastels[shade % pastels.length] ?? ''}"/>
      ${drawing}
    </svg>`;
  const image = sharp(Buffer.from(svg)).flop(flipped !== undefined);
  return { bytes: await image.jpeg({ quality: 95 }).toBuffer(), type: 'image/jpeg' };
}
