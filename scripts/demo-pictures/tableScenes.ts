// Scenes of a table seen from above.
import {
  drawAshReshteh,
  drawEggPan,
  drawGhormehSabzi,
  drawKebab,
  drawPasta,
  drawPizza,
  drawSalad,
  drawTahchin,
} from './dishes';
import { addShadow } from './effects';
import { drawIcon } from './icons';
import {
  drawBarbari,
  drawCubes,
  drawGrains,
  drawLeaves,
  drawOrangeSlice,
  drawRice,
} from './ingredients';
import { palette } from './palette';
import { drawPegboard, drawRunner, drawTiles, drawWood } from './surfaces';
import { moveTo, type Scenes, type Shape } from './svg';
import { drawBowl, drawFork, drawLatte, drawPlate, drawSpoon, drawTeaGlass } from './tableware';

const drawHerbPlate = () => drawPlate(palette.saffron, moveTo(0, 0, drawLeaves(14, 75), 2.3));
const drawYogurt = () =>
  drawBowl(palette.teal, palette.white, drawGrains(40, 130, 30, [palette.leaf, '#dd6f8f']));
const drawDates = () =>
  drawPlate(palette.turquoise, drawGrains(9, 165, 140, ['#6e3018', '#84401f'], 0.5));
const drawCheesePlate = () =>
  drawBowl(
    palette.lapis,
    palette.sky,
    moveTo(0, 0, [drawLeaves(5, 62), drawCubes(4, 52, palette.white)], 2.5),
  );

function drawLyingIcon(...parameters: Parameters<typeof drawIcon>): Shape {
  return addShadow(drawIcon(...parameters));
}

function drawTable(woodColor: string, runnerColor: string, degrees: number): Shape {
  return [drawWood(woodColor), moveTo(500, 375, drawRunner(runnerColor), 1, degrees)];
}

function drawMeal(
  table: Shape,
  mainDish: Shape,
  largeSideDish: Shape,
  smallSideDish: Shape,
): Shape {
  return [
    table,
    moveTo(925, 125, largeSideDish, 0.6),
    moveTo(95, 625, smallSideDish, 0.46),
    moveTo(
      110,
      120,
      [drawLeaves(4, 60), drawOrangeSlice(), moveTo(-30, 76, drawOrangeSlice(), 0.85)],
      1.2,
    ),
    moveTo(865, 560, drawSpoon(), 0.9, 14),
    moveTo(935, 580, drawFork(), 0.9, 14),
    moveTo(495, 380, mainDish, 1.04),
  ];
}

export const tableScenes: Scenes = {
  'ghormeh-sabzi': () =>
    drawMeal(
      drawTable(palette.walnut, palette.pomegranate, -24),
      drawGhormehSabzi(),
      drawPlate(palette.lapis, drawRice()),
      drawYogurt(),
    ),
  kebab: () =>
    drawMeal(
      drawTable(palette.oak, palette.teal, 20),
      moveTo(0, 0, drawKebab(), 1, -18),
      drawHerbPlate(),
      drawYogurt(),
    ),
  tahchin: () =>
    drawMeal(
      drawTiles(palette.teal, palette.lapis, palette.turquoise),
      drawTahchin(),
      drawSalad(),
      drawYogurt(),
    ),
  'ash-reshteh': () =>
    drawMeal(
      drawTable(palette.sand, palette.orange, 70),
      drawAshReshteh(),
      moveTo(0, 0, drawBarbari(), 1.1, 50),
      drawHerbPlate(),
    ),
  pasta: () =>
    drawMeal(
      drawTable(palette.cream, palette.pomegranate, 90),
      drawPasta(),
      drawSalad(),
      drawCheesePlate(),
    ),
  salad: () => drawMeal(drawWood(palette.mint), drawSalad(), drawCheesePlate(), drawYogurt()),
  breakfast: () =>
    drawMeal(
      [drawWood(palette.sky), moveTo(200, 260, drawBarbari(), 0.9, -58)],
      moveTo(0, 0, drawEggPan(), 1, 24),
      drawTeaGlass(palette.pomegranate),
      drawCheesePlate(),
    ),
  pizza: () => [
    drawWood(palette.charcoal),
    moveTo(500, 375, drawPizza(), 1.06, 32),
    drawLyingIcon('tomato', 95, 130, 150, -15),
    drawLyingIcon('garlic', 915, 130, 140, 20),
    drawLyingIcon('hot-pepper', 90, 610, 160),
    moveTo(920, 310, drawLeaves(3, 50)),
  ],
  latte: () => [
    drawWood(palette.oak),
    moveTo(490, 375, drawLatte(palette.turquoise), 1.08),
    moveTo(885, 300, drawSpoon(), 0.9, 10),
    drawLyingIcon('cookie', 95, 590, 170),
    drawLyingIcon('cookie', 180, 690, 150, 70),
    drawLyingIcon('herb', 90, 110, 260, 60),
  ],
  croissant: () => [
    drawTiles(palette.sand, palette.cream, palette.sand),
    moveTo(370, 440, drawPlate(palette.lapis, drawLyingIcon('croissant', 10, 0, 400, 20)), 0.95),
    moveTo(770, 220, drawLatte(palette.pomegranate), 0.62),
    drawLyingIcon('strawberry', 770, 570, 120, 20),
    drawLyingIcon('strawberry', 880, 630, 105, -30),
  ],
  tea: () => [
    drawTable(palette.walnut, palette.lapis, 18),
    moveTo(470, 390, drawTeaGlass(palette.pomegranate), 0.88),
    moveTo(860, 150, drawTeaGlass(palette.teal), 0.52),
    moveTo(860, 610, drawDates(), 0.46),
    moveTo(
      105,
      150,
      drawPlate(palette.turquoise, moveTo(0, 0, drawCubes(12, 85, palette.saffron), 2)),
      0.42,
    ),
    drawLyingIcon('rose', 110, 600, 240, -30),
  ],
  barbari: () => [
    drawTable(palette.walnut, palette.teal, 62),
    moveTo(440, 250, drawBarbari(), 1.05, -22),
    moveTo(560, 480, drawBarbari(), 1.05, -18),
    moveTo(70, 670, drawCheesePlate(), 0.42),
    moveTo(930, 680, drawTeaGlass(palette.pomegranate), 0.38),
  ],
  'dental-care': () => [
    drawTiles(palette.turquoise, '#3dbdbd', palette.turquoise),
    drawLyingIcon('tooth', 480, 385, 540, -6),
    drawLyingIcon('toothbrush', 850, 420, 380, 60),
    drawLyingIcon('sparkles', 160, 190, 210),
    moveTo(130, 600, drawLeaves(4, 44), 1.5),
  ],
  'phone-repair': () => [
    drawPegboard(palette.turquoise),
    drawLyingIcon('mobile-phone', 490, 375, 560, -10),
    drawLyingIcon('screwdriver', 830, 500, 320, 20),
    drawLyingIcon('battery', 150, 230, 250, 12),
    drawLyingIcon('gear', 830, 150, 170),
    drawLyingIcon('magnifying-glass-tilted-right', 170, 570, 270),
  ],
  'clinic-desk': () => [
    drawWood(palette.sky),
    drawLyingIcon('clipboard', 370, 360, 560, -10),
    drawLyingIcon('stethoscope', 660, 420, 470, 12),
    drawLyingIcon('thermometer', 880, 130, 210),
    drawLyingIcon('adhesive-bandage', 100, 640, 160),
    drawLyingIcon('herb', 60, 110, 240, 70),
  ],
};
