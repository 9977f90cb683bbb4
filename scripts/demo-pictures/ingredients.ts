// Everything here is seen from above and centered on the origin.
import { addDistortion, addRelief, addVolume } from './effects';
import { palette } from './palette';
import { getRandomItem } from './random';
import {
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  moveTo,
  repeatAround,
  repeatShape,
  scatterShapes,
  type Shape,
  strokePath,
} from './svg';

/** Scatters grains, beans or chopped herbs, each of the given length. */
export function drawGrains(
  count: number,
  radius: number,
  length: number,
  colors: string[],
  aspectRatio = 0.6,
): Shape {
  return addRelief(
    scatterShapes(count, radius, () =>
      drawEllipse(0, 0, length / 2, (length / 2) * aspectRatio, getRandomItem(colors)),
    ),
  );
}

function drawLeaf(): Shape {
  return [
    fillPath(
      'M0-38C32-18 28 22 0 36C-28 22-32-18 0-38',
      getRandomItem([palette.leaf, '#67b34c', '#38823c']),
    ),
    strokePath('M0-26V32M0 0l12-12M0 14l-13-13', '#ffffff50', 2),
  ];
}

export function drawLeaves(count: number, radius: number): Shape {
  return scatterShapes(count, radius, () => addRelief(drawLeaf()));
}

function drawSlice(skinColor: string, pithColor: string, fleshColor: string): Shape {
  return addRelief(
    drawCircle(0, 0, 42, skinColor),
    drawCircle(0, 0, 37, pithColor),
    repeatAround(7, () => fillPath('M0-5L-12-30Q0-37 12-30Z', fleshColor)),
  );
}

export const drawOrangeSlice = () => drawSlice(palette.orange, '#ffe9bd', '#fba524');
export const drawTomatoSlice = () => drawSlice('#d92f24', '#ee4f38', '#f9865a');
export const drawCucumberSlice = () => drawSlice(palette.pine, '#dff0b8', '#c2df92');

export function drawCubes(count: number, radius: number, color: string): Shape {
  return addRelief(scatterShapes(count, radius, () => drawRect(-22, -20, 44, 40, color, 8)));
}

export function drawRice(): Shape {
  return [
    addVolume(addDistortion(drawCircle(0, 0, 200, '#f8efdc'))),
    drawGrains(420, 196, 28, [palette.white], 0.28),
    drawGrains(190, 96, 28, [palette.saffron, '#ffd24d'], 0.28),
    drawGrains(16, 70, 16, [palette.pomegranate]),
  ];
}

export function drawFriedEgg(): Shape {
  return [
    addRelief(addDistortion(drawCircle(0, 0, 108, palette.white))),
    addRelief(drawCircle(6, 0, 46, '#fcae17')),
    drawEllipse(-8, -16, 12, 8, '#ffffffa0'),
  ];
}

export function drawBarbari(): Shape {
  return [
    addVolume(addDistortion(drawRect(-400, -120, 800, 240, '#e9b25e', 115))),
    addRelief(
      addDistortion(
        repeatShape(5, index => {
          const inset = Math.abs(index - 2) ** 2 * 12;
          return drawRect(inset - 360, index * 40 - 95, 720 - inset * 2, 30, '#d08531', 15);
        }),
      ),
    ),
    repeatShape(7, index =>
      moveTo(
        index * 95 - 285,
        0,
        scatterShapes(22, 90, () => drawEllipse(0, 0, 5, 2.5, palette.cream)),
      ),
    ),
  ];
}
