import sharp from 'sharp';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './shapes.js';

/** Returns the SVG fragments of a picture, back to front. */
export type Illustration = () => string[];

export function renderIllustration(drawLayers: Illustration): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_WIDTH}" height="${CANVAS_HEIGHT}">${drawLayers().join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer();
}
