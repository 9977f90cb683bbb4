import { addRelief, addShadow } from './effects';
import { palette } from './palette';
import { getRandom, getRandomItem } from './random';
import {
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  HEIGHT,
  moveTo,
  repeatAround,
  repeatShape,
  strokePath,
  WIDTH,
  type Shape,
} from './svg';

const TINTS = ['#ffffff14', '#ffffff08', '#00000008', '#00000012'];

function drawBackground(color: string): Shape {
  return drawRect(0, 0, WIDTH, HEIGHT, color);
}

/** Repeats a shape over the whole picture, on a grid with the given cell size. */
export function repeatOnGrid(
  cellWidth: number,
  cellHeight: number,
  draw: (row: number) => Shape,
): Shape {
  return repeatShape(Math.ceil(HEIGHT / cellHeight) + 1, row =>
    repeatShape(Math.ceil(WIDTH / cellWidth) + 1, column =>
      moveTo(column * cellWidth, row * cellHeight, draw(row)),
    ),
  );
}

export function drawWood(color: string): Shape {
  const drawGrain = () =>
    strokePath(
      `M-20 ${getRandom(0, HEIGHT)}q260 ${getRandom(-14, 14)} 520 0t520 0`,
      getRandomItem(TINTS),
      getRandom(2, 6),
    );
  return [
    drawBackground(color),
    repeatOnGrid(WIDTH, 135, () => [
      drawRect(0, 0, WIDTH, 135, getRandomItem(TINTS)),
      drawRect(0, 0, WIDTH, 3, '#00000035'),
    ]),
    repeatShape(70, drawGrain),
  ];
}

/** Draws star-and-cross tiles. */
export function drawTiles(crossColor: string, starColor: string, flowerColor: string): Shape {
  const drawStar = (radius: number, color: string) =>
    [0, 45].map(degrees =>
      moveTo(0, 0, drawRect(-radius, -radius, radius * 2, radius * 2, color), 1, degrees),
    );
  return [
    drawBackground(crossColor),
    repeatOnGrid(125, 125, () => [
      drawStar(44, '#ffffff50'),
      drawStar(41, starColor),
      repeatAround(8, () => drawEllipse(0, -21, 6, 12, flowerColor)),
      drawCircle(0, 0, 6, crossColor),
    ]),
  ];
}

export function drawBricks(color: string): Shape {
  return [
    drawBackground(color),
    drawBackground('#ffffff28'),
    repeatOnGrid(96, 38, row =>
      [color, getRandomItem(TINTS)].map(fill => drawRect((row % 2) * -48, 0, 92, 34, fill, 3)),
    ),
  ];
}

export function drawPegboard(color: string): Shape {
  return [drawBackground(color), repeatOnGrid(42, 42, () => drawCircle(18, 18, 4, '#00000030'))];
}

/** Draws a table runner with paisley borders, centered on the origin. */
export function drawRunner(color: string): Shape {
  const paisley = [
    fillPath('M0 20C-26 18-24-14-2-16Q10-18 8-30C30-12 24 20 0 20', '#fbe3b0c0'),
    drawCircle(0, 2, 7, color),
  ];
  return addRelief(
    drawRect(-800, -210, 1600, 420, color),
    repeatAround(2, () => [
      drawRect(-800, 194, 1600, 5, palette.saffron),
      drawRect(-800, 116, 1600, 3, '#fbe3b0c0'),
      repeatShape(26, index => moveTo(index * 62 - 780, 162, paisley)),
    ]),
  );
}

/** Draws a floor or a counter top from topY down. */
export function drawFloor(topY: number, color: string): Shape {
  return [moveTo(0, topY, drawWood(color)), drawRect(0, topY, WIDTH, 60, 'url(#shade)')];
}

export function drawShelf(topY: number, color: string): Shape {
  return [
    drawRect(0, topY + 20, WIDTH, 70, 'url(#shade)'),
    addRelief(drawRect(-20, topY, WIDTH + 40, 24, color)),
  ];
}

/** Returns the path of a pointed Persian arch whose base is centered on the origin. */
export function getArchPath(width: number, height: number): string {
  const [half, springY] = [width / 2, width * 0.48 - height];
  const [shoulderY, crownY] = [springY - width * 0.3, width * 0.14 - height];
  return `M${-half} 0V${springY}C${-half} ${shoulderY} ${-half * 0.3} ${crownY} 0 ${-height}C${half * 0.3} ${crownY} ${half} ${shoulderY} ${half} ${springY}V0Z`;
}

export function drawPendantLamp(x: number, y: number, color: string): Shape {
  return moveTo(x, y, [
    drawCircle(0, 30, 170, 'url(#glow)'),
    strokePath(`M0 ${-y}V-40`, palette.charcoal, 4),
    drawCircle(0, 4, 19, '#fff6cf'),
    addShadow(addRelief(fillPath('M-56 0a56 52 0 0 1 112 0Z', color))),
  ]);
}
