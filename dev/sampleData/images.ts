import sharp from 'sharp';
import { createRandom, type Random } from './random';

export type Scene = 'shelves' | 'fridge' | 'clearExit' | 'blockedExit' | 'cleanFloor' | 'spill';

export interface SampleImage {
  kind: 'photo' | 'signature';
  width: number;
  height: number;
  /** Resolves to a JPEG for a photo, and to a PNG for a signature. */
  render: () => Promise<Buffer>;
}

const PHOTO_SIZE = { width: 800, height: 600 };
const SIGNATURE_SIZE = { width: 600, height: 240 };
const PRODUCT_COLORS = ['#c8503c', '#e2a93b', '#4f8f5b', '#3f73a8', '#efe6d2', '#8a5a9b'];
const DAIRY_COLORS = ['#fbfbf7', '#f3ead0', '#dcebf7', '#fbfbf7', '#cfe5cf'];

function drawRectangle(x: number, y: number, width: number, height: number, fill: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="5" fill="${fill}"/>`;
}

function drawShelves(random: Random, background: string, colors: string[]): string {
  const shapes = [drawRectangle(0, 0, 800, 600, background)];
  for (const shelfY of [170, 360, 550]) {
    for (let groupX = 20; groupX < 780; groupX += 192) {
      const color = random.nextElement(colors);
      const height = random.nextInteger(85, 135);
      for (const x of [groupX, groupX + 62, groupX + 124]) {
        shapes.push(drawRectangle(x, shelfY - height, 56, height, color));
        shapes.push(drawRectangle(x + 8, shelfY - height + 24, 40, 30, '#ffffffb0'));
      }
    }
    shapes.push(drawRectangle(0, shelfY, 800, 20, '#c3c9ce'));
  }
  return shapes.join('');
}

function drawExit(): string {
  return [
    drawRectangle(0, 0, 800, 600, '#dcd8cf'),
    drawRectangle(0, 480, 800, 120, '#8f9498'),
    drawRectangle(290, 120, 220, 364, '#47705a'),
    drawRectangle(305, 310, 190, 14, '#d7dadd'),
    drawRectangle(345, 55, 110, 46, '#1d9a4f'),
    '<path d="M370 78h58m-16-14 16 14-16 14" stroke="#fff" stroke-width="7" fill="none"/>',
    drawRectangle(585, 330, 44, 120, '#c4281f'),
  ].join('');
}

function drawBoxes(): string {
  return [
    drawRectangle(230, 400, 180, 140, '#b98a52'),
    drawRectangle(418, 420, 160, 120, '#c79a62'),
    drawRectangle(290, 285, 170, 112, '#a97c48'),
  ].join('');
}

function drawFloor(): string {
  const tiles = Array.from({ length: 48 }, (_, index) =>
    drawRectangle((index % 8) * 100 + 2, Math.floor(index / 8) * 100 + 2, 96, 96, '#d9dde0'),
  );
  return drawRectangle(0, 0, 800, 600, '#aeb4b9') + tiles.join('');
}

function drawSpill(): string {
  return [
    '<path d="M170 400c-20-90 130-110 220-80s190 20 160 110-150 70-230 60-135-20-150-90z" fill="#7fb0cfb0"/>',
    '<path d="M590 90h70l55 290H535z" fill="#f2c318"/>',
    '<path d="M625 170v90m0 25v18" stroke="#222" stroke-width="16"/>',
  ].join('');
}

const SCENES: Record<Scene, (random: Random) => string> = {
  shelves: random => drawShelves(random, '#5d5248', PRODUCT_COLORS),
  fridge: random => drawShelves(random, '#7f9bb0', DAIRY_COLORS),
  clearExit: drawExit,
  blockedExit: () => drawExit() + drawBoxes(),
  cleanFloor: drawFloor,
  spill: () => drawFloor() + drawSpill(),
};

function drawSignature(random: Random): string {
  const loops = Array.from({ length: 9 }, (_, index) => {
    const height = index === 0 || index === 4 ? 150 : random.nextInteger(25, 85);
    return `c80 ${-height} -35 ${-height} ${random.nextInteger(38, 54)} ${random.nextInteger(-7, 5)}`;
  });
  return `<path d="M70 165${loops.join('')}q40 30-380 42" fill="none" stroke="#111b24" stroke-width="4" stroke-linecap="round"/>`;
}

function toSvg(size: { width: number; height: number }, shapes: string): Buffer {
  const attributes = `xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"`;
  return Buffer.from(`<svg ${attributes}>${shapes}</svg>`);
}

export function createPhoto(scene: Scene, random: Random): SampleImage {
  const tilt = `rotate(${random.nextInteger(-3, 3)} 400 300) translate(-40 -30) scale(1.1)`;
  const svg = toSvg(PHOTO_SIZE, `<g transform="${tilt}">${SCENES[scene](random)}</g>`);
  return { kind: 'photo', ...PHOTO_SIZE, render: () => sharp(svg).jpeg().toBuffer() };
}

/** One person always signs alike. */
export function createSignature(displayName: string): SampleImage {
  const svg = toSvg(SIGNATURE_SIZE, drawSignature(createRandom(displayName)));
  return {
    kind: 'signature',
    ...SIGNATURE_SIZE,
    render: () => sharp(svg).flatten({ background: '#ffffff' }).png().toBuffer(),
  };
}
