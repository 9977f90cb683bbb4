import { addRecess, addRelief, addShadow, addVolume } from './effects';
import type { RowPainter } from './goods';
import { drawLeaves } from './ingredients';
import { palette } from './palette';
import { drawBricks, drawFloor, drawTiles, getArchPath } from './surfaces';
import {
  clipTo,
  drawCircle,
  drawRect,
  drawRing,
  fillPath,
  moveTo,
  repeatShape,
  scatterShapes,
  type Shape,
  strokePath,
} from './svg';

const INTERIOR_COLOR = '#f7cf86';

interface Storefront {
  wallColor: string;
  frameColor: string;
  awningColor: string;
  /** The sign's picture, centered on the origin. */
  emblem: Shape;
  drawGoods: RowPainter;
}

/** Draws a striped awning, 780 wide, whose top edge is centered on the origin. */
export function drawAwning(color: string): Shape {
  return addShadow(
    repeatShape(13, index => {
      const [topX, bottomX] = [index * 54 - 351, index * 60 - 390];
      const stripeColor = index % 2 === 0 ? color : palette.cream;
      return [
        fillPath(`M${topX} 0h54L${bottomX + 60} 80h-60Z`, stripeColor),
        [stripeColor, '#00000018'].map(fill =>
          fillPath(`M${bottomX} 80h60v12a30 26 0 0 1-60 0Z`, fill),
        ),
      ];
    }),
    fillPath('M-351 0H351L370 40H-370Z', 'url(#shade)'),
  );
}

/** Draws a potted orange tree that stands on the origin. */
export function drawOrangeTree(): Shape {
  return addShadow(
    drawRect(-7, -200, 14, 140, palette.walnut),
    addVolume(fillPath('M-52-84H52Q58-20 30 0H-30Q-58-20-52-84', palette.turquoise)),
    moveTo(0, -245, [
      drawCircle(0, 0, 82, palette.pine),
      moveTo(0, 0, drawLeaves(44, 140), 0.6),
      addRelief(scatterShapes(9, 78, () => drawCircle(0, 0, 13, '#fb9420'))),
    ]),
  );
}

function drawDisplayWindow(drawGoods: RowPainter): Shape {
  return [
    addRecess(drawRect(195, 290, 410, 320, INTERIOR_COLOR, 6)),
    drawCircle(400, 440, 200, 'url(#glow)'),
    [462, 596].map(shelfY => [
      addRelief(drawRect(195, shelfY, 410, 14, palette.walnut)),
      moveTo(200, shelfY, drawGoods(700), 0.58),
    ]),
    fillPath('M330 290h90L260 610h-65v-50Z', '#ffffff24'),
  ];
}

function drawDoor(frameColor: string): Shape {
  return moveTo(720, 660, [
    addRelief(strokePath(getArchPath(150, 320), palette.cream, 12)),
    addRecess(fillPath(getArchPath(150, 320), INTERIOR_COLOR)),
    addRelief(
      strokePath('M0-312V-10M-70-225H70', frameColor, 10),
      drawRect(-75, -120, 150, 120, frameColor),
    ),
    addRelief([-16, 16].map(x => drawCircle(x, -96, 8, palette.saffron))),
  ]);
}

export function drawStorefront({
  wallColor,
  frameColor,
  awningColor,
  emblem,
  drawGoods,
}: Storefront): Shape {
  return [
    drawBricks(wallColor),
    drawFloor(660, '#b5aca3'),
    addShadow(addRelief(drawRect(160, 66, 680, 598, frameColor, 8))),
    clipTo(
      'M175 80H825V205H175Z',
      moveTo(0, 17, drawTiles(palette.turquoise, palette.lapis, palette.cream)),
    ),
    drawDisplayWindow(drawGoods),
    drawDoor(frameColor),
    moveTo(500, 212, drawAwning(awningColor)),
    moveTo(500, 140, [
      addShadow(addRelief(drawCircle(0, 0, 100, palette.white))),
      drawRing(90, palette.saffron, 6),
      emblem,
    ]),
  ];
}
