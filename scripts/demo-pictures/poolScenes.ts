// Pools seen from above.
import { addBlur, addDistortion, addRecess, addRelief, addShadow } from './effects';
import { drawIcon } from './icons';
import { drawLeaves } from './ingredients';
import { palette } from './palette';
import { getRandom } from './random';
import { drawBricks, drawTiles, repeatOnGrid } from './surfaces';
import {
  clipTo,
  drawCircle,
  drawRect,
  drawRing,
  fillPath,
  moveTo,
  repeatAround,
  repeatShape,
  type Scenes,
  type Shape,
  strokePath,
} from './svg';

function drawWater(outline: string, floorMarkings: Shape): Shape {
  const drawRipple = () =>
    moveTo(
      getRandom(-20, 20),
      getRandom(-20, 20),
      drawRing(getRandom(48, 66), '#ffffff30', getRandom(2, 6)),
    );
  return [
    addRelief(strokePath(outline, palette.white, 44)),
    addRecess(fillPath(outline, '#27b7d8')),
    clipTo(outline, [
      addBlur(drawCircle(420, 320, 260, '#ffffff10')),
      floorMarkings,
      addDistortion(repeatOnGrid(105, 95, drawRipple)),
    ]),
  ];
}

function drawLaneRope(y: number): Shape {
  return addShadow(
    repeatShape(36, index =>
      drawRect(
        140 + index * 25,
        y - 10,
        22,
        20,
        index % 8 < 4 ? palette.pomegranate : palette.white,
        7,
      ),
    ),
  );
}

function drawParasol(color: string): Shape {
  return addShadow(
    repeatAround(10, index =>
      fillPath('M0 0L-48-146Q0-138 48-146Z', index % 2 === 0 ? color : palette.cream),
    ),
    drawCircle(0, 0, 9, palette.walnut),
  );
}

export const poolScenes: Scenes = {
  'lap-pool': () => {
    const laneCenters = [160, 375, 590];
    return [
      drawTiles(palette.sky, palette.white, palette.turquoise),
      drawWater(
        'M140 55H1100V695H140Z',
        laneCenters.map(y => strokePath(`M250 ${y - 36}v72m0-36H1050`, '#21468f90', 18)),
      ),
      [268, 482].map(drawLaneRope),
      laneCenters.map(y => addShadow(addRelief(drawRect(70, y - 42, 96, 84, palette.lapis, 12)))),
      addShadow(drawIcon('ring-buoy', 560, 375, 200)),
    ];
  },
  'garden-pool': () => [
    drawBricks(palette.sand),
    drawWater(
      'M330 110H670A265 265 0 0 1 670 640H330A265 265 0 0 1 330 110Z',
      moveTo(
        500,
        375,
        repeatAround(8, () => fillPath('M0-30L-44-110L0-190L44-110Z', '#21468f70')),
      ),
    ),
    addShadow(drawIcon('ring-buoy', 690, 440, 190)),
    moveTo(150, 130, drawParasol(palette.orange), 1.15),
    moveTo(900, 670, drawParasol(palette.pomegranate)),
    addShadow(moveTo(960, 40, drawLeaves(36, 110), 1.4), moveTo(30, 730, drawLeaves(36, 110), 1.4)),
  ],
};
