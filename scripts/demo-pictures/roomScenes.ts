// Interiors seen from the front.
import { addBlur, addRelief, addShadow, addVolume } from './effects';
import {
  drawHanger,
  drawMirror,
  drawMountainWindow,
  drawSalonChair,
  drawStainedGlassWindow,
  drawWeight,
} from './furniture';
import { drawIcon, drawStandingIcon } from './icons';
import { accentColors, palette } from './palette';
import { getCyclicItem } from './random';
import { drawBricks, drawFloor, drawPegboard, drawPendantLamp, drawTiles } from './surfaces';
import {
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  moveTo,
  repeatShape,
  type Scenes,
  type Shape,
  strokePath,
} from './svg';

const BAY_CENTERS = [180, 500, 820];

/** Draws icons at equal intervals across the wall. */
function drawWallIcons(names: string[], y: number, size: number, degrees: number): Shape {
  return names.map((name, index) =>
    addShadow(drawIcon(name, ((index + 0.5) * 920) / names.length + 40, y, size, degrees)),
  );
}

function drawYogaMat(color: string): Shape {
  return [
    addRelief(fillPath('M-85 0H85L125 125H-125Z', color)),
    addVolume(drawRect(-92, -26, 184, 42, color, 21)),
  ];
}

export const roomScenes: Scenes = {
  'cafe-window': () => [
    drawBricks(palette.sand),
    BAY_CENTERS.map(x => moveTo(x, 520, drawStainedGlassWindow())),
    drawFloor(570, palette.walnut),
    addBlur(
      repeatShape(9, index =>
        drawEllipse(
          60 + index * 112,
          640 + (index % 2) * 56,
          62,
          18,
          `${getCyclicItem(accentColors, index)}70`,
        ),
      ),
    ),
    drawStandingIcon('potted-plant', 130, 680, 260),
    drawStandingIcon('teapot', 440, 700, 260),
    drawStandingIcon('shortcake', 680, 705, 170),
  ],
  gym: () => [
    drawBricks(palette.charcoal),
    drawFloor(590, palette.oak),
    moveTo(500, 520, drawMountainWindow()),
    [130, 870].map(x => drawPendantLamp(x, 130, palette.saffron)),
    addShadow(
      addRelief(strokePath('M320 660V150H680V660M270 660H370M630 660H730', palette.saffron, 24)),
    ),
    addShadow(moveTo(500, 370, drawWeight(240, palette.pomegranate))),
    addShadow(addVolume(drawCircle(885, 600, 92, palette.turquoise))),
    addShadow(
      moveTo(130, 660, drawWeight(70, palette.lapis), 0.55),
      moveTo(500, 690, drawWeight(70, palette.teal), 0.45),
    ),
  ],
  'yoga-studio': () => [
    drawBricks(palette.sand),
    drawFloor(540, palette.oak),
    BAY_CENTERS.map((x, index) => [
      moveTo(x, 490, drawMountainWindow(), 0.92),
      moveTo(x, 595, drawYogaMat(getCyclicItem(accentColors, index))),
    ]),
    [340, 660].map(x => drawStandingIcon('potted-plant', x, 570, 180)),
  ],
  salon: () => [
    drawTiles(palette.rose, '#f8d3cc', palette.rose),
    drawFloor(600, palette.cream),
    BAY_CENTERS.map(x => moveTo(x, 440, drawMirror(), 0.82)),
    addShadow(addRelief(drawRect(-20, 460, 1040, 70, palette.white))),
    drawStandingIcon('lotion-bottle', 340, 464, 110),
    drawStandingIcon('potted-plant', 660, 464, 140),
    BAY_CENTERS.map(x => moveTo(x, 715, drawSalonChair(), 1.1)),
  ],
  'clothes-rail': () => [
    drawBricks(palette.cream),
    drawFloor(600, palette.oak),
    addShadow(addRelief(strokePath('M40 660V110H960V660', palette.charcoal, 14))),
    [193, 500, 807].map(x => moveTo(x, 106, drawHanger())),
    drawWallIcons(['coat', 'dress', 't-shirt'], 305, 340, 0),
    drawStandingIcon('handbag', 330, 700, 220),
    drawStandingIcon('womans-boot', 540, 700, 180),
    drawStandingIcon('potted-plant', 780, 700, 240),
  ],
  instruments: () => [
    drawTiles(palette.saffron, palette.sand, palette.cream),
    drawFloor(620, palette.walnut),
    drawCircle(500, 320, 420, 'url(#glow)'),
    drawWallIcons(['banjo', 'violin', 'guitar'], 290, 400, -45),
    drawStandingIcon('long-drum', 340, 715, 230),
    drawStandingIcon('accordion', 670, 715, 220),
  ],
  'tool-wall': () => [
    drawPegboard(palette.teal),
    drawFloor(580, palette.oak),
    drawWallIcons(['carpentry-saw', 'hammer', 'wrench', 'screwdriver'], 190, 240, 45),
    drawStandingIcon('toolbox', 500, 690, 380),
    drawStandingIcon('radio', 160, 660, 250),
    drawStandingIcon('mantelpiece-clock', 840, 660, 240),
  ],
  'bike-workshop': () => [
    drawPegboard(palette.sand),
    drawFloor(610, palette.walnut),
    drawWallIcons(['wrench', 'gear', 'screwdriver', 'wheel', 'hammer'], 120, 150, 45),
    drawStandingIcon('bicycle', 480, 700, 620),
    drawStandingIcon('toolbox', 885, 700, 180),
  ],
};
