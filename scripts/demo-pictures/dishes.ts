// Each dish is seen from above, centered on the origin, and has a radius of about 300.
import { addBlur, addDistortion, addRecess, addRelief, addShadow, addVolume } from './effects';
import {
  drawCubes,
  drawCucumberSlice,
  drawFriedEgg,
  drawGrains,
  drawLeaves,
  drawOrangeSlice,
  drawRice,
  drawTomatoSlice,
} from './ingredients';
import { palette } from './palette';
import { getRandom, getRandomItem } from './random';
import {
  drawCircle,
  drawEllipse,
  drawRect,
  drawRing,
  moveTo,
  repeatAround,
  repeatShape,
  scatterShapes,
  type Shape,
  strokePath,
} from './svg';
import { drawBowl, drawPlate } from './tableware';

export function drawGhormehSabzi(): Shape {
  return drawBowl(palette.turquoise, '#3d4d17', [
    drawGrains(520, 216, 24, ['#55701f', '#2f4515', '#6c842a', '#46611c'], 0.4),
    addDistortion(moveTo(0, 0, drawCubes(8, 112, '#8a4f2b'), 1.5)),
    drawGrains(30, 200, 34, ['#9c2a2a', '#b23a30']),
    addVolume(drawCircle(70, -50, 38, '#a98a3a'), drawCircle(-84, 76, 34, '#a98a3a')),
  ]);
}

export function drawKebab(): Shape {
  const koobideh = [
    addVolume(
      addDistortion(repeatShape(9, index => drawEllipse(index * 44 - 176, 0, 33, 39, '#96502a'))),
    ),
    addDistortion(
      repeatShape(8, index => strokePath(`M${index * 44 - 152}-24l-5 48`, '#4d2412', 8)),
    ),
  ];
  const tomato = [
    addVolume(drawCircle(0, 0, 44, '#e23b28')),
    addDistortion(drawEllipse(-4, -4, 17, 11, '#4d2412')),
  ];
  return drawPlate(palette.lapis, [
    moveTo(0, -92, drawRice(), 0.72),
    moveTo(-150, -70, drawLeaves(5, 36)),
    moveTo(170, -70, drawOrangeSlice()),
    moveTo(0, 28, koobideh, 1.06),
    moveTo(0, 108, koobideh, 0.96),
    [-46, 46].map(x => moveTo(x, 186, tomato)),
  ]);
}

export function drawTahchin(): Shape {
  return drawPlate(
    palette.white,
    [
      addVolume(addDistortion(drawCircle(0, 0, 212, '#dd8a17'))),
      addBlur(drawCircle(-4, -4, 172, '#f7b928')),
      scatterShapes(380, 198, () =>
        drawEllipse(0, 0, 11, 3, getRandomItem(['#ffd95e', '#dd8f1c'])),
      ),
      repeatAround(8, () => strokePath('M0 0V206', '#a85c0e', 5)),
      drawGrains(110, 88, 20, [palette.pomegranate, '#931b2b']),
      drawGrains(30, 112, 32, ['#8fbf45'], 0.24),
    ],
    palette.lapis,
  );
}

export function drawAshReshteh(): Shape {
  return drawBowl(palette.lapis, '#6b7d2a', [
    drawGrains(200, 214, 22, ['#48621e', '#84953a'], 0.4),
    addRelief(scatterShapes(26, 180, () => strokePath('M-38 0q20-24 38 0t38 0', '#e2cf86', 8))),
    drawGrains(44, 208, 22, ['#dcb064', '#9c3a2a'], 0.85),
    addRelief(repeatAround(6, () => strokePath('M0-50C60-80 70-140 20-186', palette.cream, 19))),
    drawGrains(120, 66, 30, ['#d9891f', '#b3641a', palette.saffron], 0.25),
    drawGrains(40, 30, 14, [palette.pine]),
  ]);
}

export function drawPizza(): Shape {
  const pepperoni = () => [
    addRelief(drawCircle(0, 0, 33, '#c4352a')),
    scatterShapes(7, 25, () => drawCircle(0, 0, 3, '#ec8a68')),
  ];
  return [
    addShadow(
      addRelief(drawCircle(0, 0, 318, palette.oak), drawRect(280, -42, 260, 84, palette.oak, 40)),
    ),
    addVolume(addDistortion(drawCircle(0, 0, 288, '#e8b060'))),
    addBlur(
      repeatAround(17, () => drawEllipse(getRandom(-25, 25), 264, getRandom(8, 22), 8, '#8a4516')),
    ),
    addDistortion(addRecess(drawCircle(0, 0, 244, '#d8432a'))),
    addRelief(addDistortion(scatterShapes(34, 200, () => drawCircle(0, 0, 39, '#ffe6a3')))),
    scatterShapes(13, 205, pepperoni),
    addRelief(scatterShapes(12, 210, () => drawRing(10, palette.charcoal, 8))),
    repeatAround(8, () => strokePath('M0 0V280', '#6b2a1060', 4)),
    moveTo(0, 0, drawLeaves(7, 230), 0.8),
  ];
}

export function drawPasta(): Shape {
  const drawStrands = () =>
    addRelief(
      scatterShapes(14, 105, () =>
        strokePath('M-92 0A92 84 0 0 1 92 10', getRandomItem(['#f7cf6a', '#f0bd52']), 11),
      ),
    );
  return drawPlate(palette.teal, [
    addVolume(drawCircle(0, 0, 168, '#dba23e')),
    repeatAround(6, drawStrands),
    addVolume(addDistortion(drawCircle(0, 0, 98, '#d23a22'))),
    drawGrains(20, 100, 30, ['#e85535', '#b92c1c'], 0.8),
    drawGrains(50, 100, 12, [palette.cream], 0.4),
    drawLeaves(3, 34),
  ]);
}

export function drawSalad(): Shape {
  return drawBowl(palette.orange, palette.pine, [
    moveTo(0, 0, drawLeaves(48, 130), 1.5),
    scatterShapes(8, 180, drawCucumberSlice),
    scatterShapes(7, 175, drawTomatoSlice),
    addRelief(scatterShapes(5, 160, () => drawRing(32, '#a8509a', 7))),
    moveTo(0, 0, drawCubes(11, 230, palette.white), 0.75),
    drawGrains(36, 190, 15, [palette.pomegranate], 0.8),
  ]);
}

export function drawEggPan(): Shape {
  return [
    addShadow(
      addRelief(
        drawCircle(0, 0, 262, '#c8733c'),
        repeatAround(2, () => strokePath('M240-70h50q34 70 0 140h-50', '#c8733c', 22)),
      ),
    ),
    addRecess(drawCircle(0, 0, 238, palette.charcoal)),
    repeatAround(3, () => moveTo(0, -104, drawFriedEgg())),
    repeatAround(3, () => moveTo(0, 176, drawTomatoSlice())),
    drawGrains(46, 200, 12, [palette.leaf], 0.5),
  ];
}
