// Each function draws a row of goods that starts at the origin and stands on y = 0.
import { addRelief } from './effects';
import { drawStandingIcon } from './icons';
import { accentColors, palette } from './palette';
import { getCyclicItem, getRandom, getRandomItem } from './random';
import { drawRect, moveTo, repeatAround, repeatShape, type Shape } from './svg';

export type RowPainter = (width: number) => Shape;

export function createIconRow(...names: string[]): RowPainter {
  return width =>
    repeatShape(Math.round(width / 166), index =>
      drawStandingIcon(getCyclicItem(names, index), 84 + index * 166, 2, 176),
    );
}

export function drawBooks(width: number): Shape {
  return repeatShape(Math.floor(width / 43), index => {
    const height = getRandom(135, 195);
    const spine = addRelief(
      drawRect(0, -height, 41, height, getRandomItem([...accentColors, palette.cream]), 5),
      [16 - height, -24].map(y => drawRect(0, y, 41, 5, '#fbe3b0')),
      drawRect(12, 38 - height, 17, getRandom(30, 66), '#ffffff80', 4),
    );
    return moveTo(index * 43 + 6, 0, spine);
  });
}

export function drawCross(color: string): Shape {
  return repeatAround(4, () => drawRect(-7, -20, 14, 27, color, 3));
}

export function drawMedicines(width: number): Shape {
  const drawBottle = (color: string) => [
    addRelief(
      drawRect(-38, -122, 76, 122, '#b5651f', 16),
      drawRect(-26, -148, 52, 30, palette.white, 5),
    ),
    drawRect(-38, -92, 76, 64, palette.white),
    moveTo(0, -60, drawCross(color)),
  ];
  const drawBox = (color: string) => [
    addRelief(
      drawRect(-44, -165, 88, 165, palette.white, 6),
      drawRect(-44, -165, 88, 92, color, 6),
    ),
    moveTo(0, -118, drawCross(palette.white)),
    [-52, -32].map(y => drawRect(-28, y, 56, 7, palette.steel, 3)),
  ];
  return repeatShape(Math.floor(width / 100), index =>
    moveTo(50 + index * 100, 0, getRandomItem([drawBottle, drawBox])(getRandomItem(accentColors))),
  );
}
