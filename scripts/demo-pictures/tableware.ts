// Everything here is seen from above and centered on the origin.
import { addBlur, addRecess, addRelief, addShadow } from './effects';
import { palette } from './palette';
import {
  drawCircle,
  drawEllipse,
  drawRect,
  drawRing,
  fillPath,
  moveTo,
  repeatAround,
  repeatShape,
  type Shape,
  strokePath,
} from './svg';

/** Draws a painted plate of radius 300, with room for food within radius 230. */
export function drawPlate(
  rimColor: string,
  food: Shape,
  patternColor: string = palette.white,
): Shape {
  const motif = [
    fillPath('M0-284q16 17 0 34q-16-17 0-34', patternColor),
    drawCircle(30, -265, 5, palette.saffron),
  ];
  return [
    addShadow(addRelief(drawCircle(0, 0, 300, rimColor))),
    drawRing(291, patternColor, 3),
    repeatAround(28, () => motif),
    addRecess(drawCircle(0, 0, 240, palette.white)),
    food,
  ];
}

export function drawBowl(rimColor: string, liquidColor: string, garnish: Shape): Shape {
  return drawPlate(rimColor, [addRecess(drawCircle(0, 0, 228, liquidColor)), garnish]);
}

export function drawSpoon(): Shape {
  return [
    addRelief(drawRect(-9, -90, 18, 270, '#dcb45e', 9), drawEllipse(0, -130, 38, 56, '#dcb45e')),
    addRecess(drawEllipse(0, -130, 31, 48, '#f3d68c')),
  ];
}

export function drawFork(): Shape {
  return addRelief(
    drawRect(-9, -90, 18, 270, '#dcb45e', 9),
    strokePath('M-24-180v60q0 32 24 32t24-32v-60M-8-180v88M8-180v88', '#dcb45e', 9),
  );
}

export function drawLatte(cupColor: string): Shape {
  const heart = 'M0 52C-92 6-62-66 0-30C62-66 92 6 0 52Z';
  return [
    addShadow(addRelief(drawCircle(0, 0, 290, cupColor))),
    addRecess(drawCircle(0, 0, 262, cupColor)),
    addShadow(
      addRelief(
        moveTo(0, 0, drawRect(180, -30, 130, 60, palette.white, 28), 1, 28),
        drawCircle(0, 0, 210, palette.white),
      ),
    ),
    addRecess(drawCircle(0, 0, 188, '#96501f')),
    addBlur(drawCircle(0, 4, 160, '#c98440')),
    repeatShape(4, index =>
      moveTo(
        0,
        44 - index * 40,
        [strokePath(heart, '#c27c3a', 11 + index * 3), fillPath(heart, '#fff4df')],
        2.05 - index * 0.42,
      ),
    ),
    strokePath('M0-92V140', '#d9a468', 4),
  ];
}

export function drawTeaGlass(saucerColor: string): Shape {
  return drawPlate(saucerColor, [
    addBlur(drawCircle(26, 34, 170, '#e8862c90')),
    addRelief(drawCircle(0, 0, 178, '#fbe6c8')),
    drawRing(176, '#dcb45e', 9),
    addRecess(drawCircle(0, 0, 154, '#9c2c0c')),
    addBlur(drawCircle(18, 24, 104, '#cf5a14'), drawCircle(30, 40, 56, '#e8801f')),
    strokePath('M-118-40A124 124 0 0 1-44-116', '#ffffff90', 13),
  ]);
}
