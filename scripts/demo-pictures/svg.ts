import { getRandom } from './random';

export const WIDTH = 1000;
export const HEIGHT = 750;

/** SVG markup, or a list of it in painting order. */
export type Shape = string | Shape[];
export type Scenes = Record<string, () => Shape>;

export function toMarkup(shape: Shape): string {
  return typeof shape === 'string' ? shape : shape.map(toMarkup).join('');
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): Shape {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x: number, y: number, rx: number, ry: number, fill: string): Shape {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): Shape {
  return drawEllipse(x, y, radius, radius, fill);
}

export function drawRing(radius: number, color: string, width: number): Shape {
  return `<circle r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function fillPath(data: string, fill: string): Shape {
  return `<path d="${data}" fill="${fill}"/>`;
}

export function strokePath(data: string, color: string, width: number): Shape {
  return `<path d="${data}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function moveTo(x: number, y: number, shape: Shape, scale = 1, degrees = 0): Shape {
  return [`<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">`, shape, '</g>'];
}

export function clipTo(pathData: string, shape: Shape): Shape {
  return [`<g style="clip-path: path('${pathData}') view-box">`, shape, '</g>'];
}

export function repeatShape(count: number, draw: (index: number) => Shape): Shape {
  return Array.from({ length: count }, (_, index) => draw(index));
}

/** Repeats a shape at equal angles around the origin. */
export function repeatAround(count: number, draw: (index: number) => Shape): Shape {
  return repeatShape(count, index => moveTo(0, 0, draw(index), 1, (index * 360) / count));
}

const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));

/** Spreads randomly rotated shapes evenly over a disc at the origin. */
export function scatterShapes(
  count: number,
  radius: number,
  draw: (index: number) => Shape,
): Shape {
  return repeatShape(count, index => {
    const distance = radius * Math.sqrt((index + getRandom(0.2, 0.8)) / count);
    const angle = index * GOLDEN_ANGLE_RADIANS + count + getRandom(-0.15, 0.15);
    const [x, y] = [distance * Math.cos(angle), distance * Math.sin(angle)];
    return moveTo(x, y, draw(index), getRandom(0.85, 1.15), getRandom(0, 360));
  });
}
