import { createIconRow, drawBooks, drawCross, drawMedicines } from './goods';
import { drawIcon, drawStandingIcon } from './icons';
import { palette } from './palette';
import { drawOrangeTree, drawStorefront } from './storefront';
import { drawCircle, moveTo, repeatShape, type Scenes, type Shape, strokePath } from './svg';

const drawEmblem = (name: string) => drawIcon(name, 0, 0, 132);
const drawTreeAt = (x: number) => moveTo(x, 705, drawOrangeTree());
const drawOnSidewalk = (name: string, x: number, size: number) =>
  drawStandingIcon(name, x, 715, size);

function drawStringLights(): Shape {
  return [
    strokePath('M0 230Q500 450 1000 230', palette.charcoal, 3),
    repeatShape(13, index => {
      const progress = (index + 0.5) / 13;
      const bulb = [drawCircle(0, 0, 62, 'url(#glow)'), drawCircle(0, 0, 11, '#fff6cf')];
      return moveTo(progress * 1000, 240 + 440 * progress * (1 - progress), bulb);
    }),
  ];
}

export const storefrontScenes: Scenes = {
  'restaurant-front': () => [
    drawStorefront({
      wallColor: palette.sand,
      frameColor: palette.teal,
      awningColor: palette.orange,
      emblem: drawEmblem('tangerine'),
      drawGoods: createIconRow('amphora', 'pot-of-food', 'teapot', 'green-salad'),
    }),
    [95, 905].map(drawTreeAt),
  ],
  'cafe-front': () => [
    drawStorefront({
      wallColor: palette.brick,
      frameColor: palette.pine,
      awningColor: palette.teal,
      emblem: drawEmblem('hot-beverage'),
      drawGoods: createIconRow('potted-plant', 'teapot', 'shortcake', 'cupcake'),
    }),
    drawTreeAt(910),
    drawOnSidewalk('bicycle', 180, 340),
    drawOnSidewalk('cat', 620, 130),
  ],
  'night-cafe-front': () => [
    drawStorefront({
      wallColor: palette.navy,
      frameColor: palette.walnut,
      awningColor: palette.plum,
      emblem: drawEmblem('crescent-moon'),
      drawGoods: createIconRow('teapot', 'candle', 'shortcake', 'potted-plant'),
    }),
    drawTreeAt(90),
    drawStringLights(),
    drawOnSidewalk('black-cat', 880, 170),
  ],
  'bakery-front': () => [
    drawStorefront({
      wallColor: palette.cream,
      frameColor: palette.walnut,
      awningColor: palette.saffron,
      emblem: drawEmblem('croissant'),
      drawGoods: createIconRow('bread', 'pretzel', 'cupcake', 'baguette-bread'),
    }),
    drawTreeAt(90),
    drawOnSidewalk('potted-plant', 905, 220),
  ],
  'grocery-front': () => [
    drawStorefront({
      wallColor: palette.sand,
      frameColor: palette.pine,
      awningColor: palette.pomegranate,
      emblem: drawEmblem('red-apple'),
      drawGoods: createIconRow('watermelon', 'canned-food', 'broccoli', 'grapes'),
    }),
    drawTreeAt(910),
    drawOnSidewalk('motor-scooter', 150, 290),
  ],
  'bookshop-front': () => [
    drawStorefront({
      wallColor: palette.brick,
      frameColor: palette.navy,
      awningColor: palette.lapis,
      emblem: drawEmblem('books'),
      drawGoods: drawBooks,
    }),
    drawTreeAt(90),
    drawOnSidewalk('cat', 890, 160),
  ],
  'barber-front': () => [
    drawStorefront({
      wallColor: palette.steel,
      frameColor: palette.charcoal,
      awningColor: palette.pomegranate,
      emblem: drawEmblem('scissors'),
      drawGoods: createIconRow('hair-pick', 'mirror', 'razor', 'lotion-bottle'),
    }),
    drawIcon('barber-pole', 90, 450, 280),
    drawTreeAt(910),
  ],
  'pharmacy-front': () => [
    drawStorefront({
      wallColor: palette.mint,
      frameColor: palette.teal,
      awningColor: palette.leaf,
      emblem: moveTo(0, 0, drawCross(palette.leaf), 3),
      drawGoods: drawMedicines,
    }),
    [90, 910].map(x => drawOnSidewalk('potted-plant', x, 230)),
  ],
  'clinic-front': () => [
    drawStorefront({
      wallColor: palette.sky,
      frameColor: palette.lapis,
      awningColor: palette.turquoise,
      emblem: drawEmblem('stethoscope'),
      drawGoods: createIconRow('potted-plant', 'clipboard'),
    }),
    [95, 905].map(drawTreeAt),
  ],
};
