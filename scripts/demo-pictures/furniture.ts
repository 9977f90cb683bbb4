// Everything here is seen from the front, and its base is centered on the origin.
import { addRecess, addRelief, addShadow, addVolume } from './effects';
import { accentColors, palette } from './palette';
import { getCyclicItem } from './random';
import { getArchPath } from './surfaces';
import {
  clipTo,
  drawCircle,
  drawRect,
  drawRing,
  fillPath,
  moveTo,
  repeatAround,
  type Shape,
  strokePath,
} from './svg';

const WINDOW_PATH = getArchPath(280, 480);

function drawWindow(frameColor: string, view: Shape): Shape {
  return [
    addRecess(fillPath(WINDOW_PATH, palette.sky)),
    clipTo(WINDOW_PATH, view),
    addRelief(strokePath(WINDOW_PATH, frameColor, 16)),
  ];
}

function drawMountains(): Shape {
  return [
    fillPath('M-140-90L-20-230L50-150L90-180L140-120V0H-140Z', '#86a5cc'),
    fillPath('M-63-180L-20-230L24-180L0-190L-18-170L-38-190Z', palette.white),
    fillPath('M-140-60Q-70-120 0-66T140-80V0H-140Z', '#74b383'),
  ];
}

export function drawMountainWindow(): Shape {
  return drawWindow(palette.white, [
    drawCircle(50, -310, 150, 'url(#glow)'),
    drawCircle(50, -310, 34, '#fff6cf'),
    drawMountains(),
  ]);
}

export function drawStainedGlassWindow(): Shape {
  const drawPetals = (colorOffset: number) =>
    repeatAround(12, index => {
      const petal = 'M0 0L-40-150L0-200L40-150Z';
      return [
        fillPath(petal, getCyclicItem(accentColors, (index % 2) + colorOffset)),
        strokePath(petal, palette.walnut, 7),
      ];
    });
  const rosette = [
    drawCircle(0, 0, 220, palette.leaf),
    drawPetals(0),
    moveTo(0, 0, drawPetals(2), 0.52, 15),
    drawCircle(0, 0, 22, palette.cream),
    drawRing(22, palette.walnut, 5),
  ];
  return drawWindow(palette.walnut, [
    moveTo(0, -330, rosette),
    drawRect(-140, -210, 280, 210, palette.sky),
    moveTo(0, 40, drawMountains()),
    strokePath('M-140-210H140M0-210V0', palette.walnut, 12),
  ]);
}

export function drawMirror(): Shape {
  return drawWindow('#dcb45e', strokePath('M-160-120L160-420M-160-30L160-330', '#ffffff60', 36));
}

export function drawSalonChair(): Shape {
  return addShadow(
    addRelief(
      drawRect(-12, -90, 24, 84, palette.steel),
      drawRect(-80, -14, 160, 16, palette.steel, 8),
    ),
    addVolume(drawRect(-82, -270, 164, 170, palette.plum, 44)),
    addVolume(drawRect(-100, -128, 200, 52, palette.plum, 24)),
    addRelief([-122, 86].map(x => drawRect(x, -176, 36, 84, '#8a4a7e', 18))),
  );
}

/** Draws a barbell or a dumbbell, centered on the origin. */
export function drawWeight(halfLength: number, color: string): Shape {
  return [
    addRelief(drawRect(-halfLength - 100, -9, halfLength * 2 + 200, 18, palette.steel, 8)),
    [-1, 1].map(side =>
      [100, 82, 58].map((radius, index) =>
        addRelief(
          drawRect(side * (halfLength + index * 32) - 15, -radius, 30, radius * 2, color, 11),
        ),
      ),
    ),
  ];
}

export function drawHanger(): Shape {
  return strokePath('M0 0q16 8 0 26L-62 62H62L0 26', palette.walnut, 7);
}
