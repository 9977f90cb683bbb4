// Shop displays seen from the front.
import { addRelief, addShadow, addVolume } from './effects';
import { createIconRow, drawBooks, drawMedicines, type RowPainter } from './goods';
import { drawIcon } from './icons';
import { accentColors, palette } from './palette';
import { getCyclicItem, getRandom } from './random';
import { drawAwning } from './storefront';
import { drawBricks, drawFloor, drawShelf, drawTiles, drawWood } from './surfaces';
import {
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  moveTo,
  repeatAround,
  repeatShape,
  type Scenes,
  type Shape,
  WIDTH,
} from './svg';
import { drawPlate } from './tableware';

function drawShelves(wall: Shape, shelfColor: string, rows: RowPainter[]): Shape {
  return [
    wall,
    rows.map((drawRow, index) =>
      moveTo(0, 220 + index * 240, [drawShelf(0, shelfColor), drawRow(WIDTH)]),
    ),
  ];
}

function drawCrate(fruitName: string): Shape {
  const drawLayer = (count: number, y: number) =>
    addShadow(
      repeatShape(count, index =>
        drawIcon(fruitName, (index - (count - 1) / 2) * 76, y, 112, getRandom(-25, 25)),
      ),
    );
  return [
    drawLayer(3, -150),
    drawLayer(4, -100),
    addShadow([-84, -40].map(y => addRelief(drawRect(-156, y, 312, 41, palette.oak, 5)))),
    addRelief(drawRect(-38, -64, 76, 44, palette.charcoal, 6)),
    drawRect(-22, -45, 44, 6, palette.cream, 3),
  ];
}

function drawFlowerBucket(flowerName: string, color: string): Shape {
  return [
    addShadow(
      [-26, 26, -12, 12, 0].map(degrees =>
        moveTo(0, -30, drawIcon(flowerName, 0, -150 - getRandom(0, 14), 170), 1, degrees),
      ),
    ),
    addVolume(fillPath('M-80-125H80L60 0H-60Z', color)),
    addRelief(drawRect(-86, -132, 172, 20, color, 10)),
  ];
}

function drawPaintedPlate(index: number): Shape {
  const color = getCyclicItem([palette.turquoise, palette.lapis, palette.teal], index);
  return drawPlate(color, [
    repeatAround(12, () => drawEllipse(0, -150, 30, 66, color)),
    repeatAround(8, () => drawEllipse(0, -56, 18, 36, getCyclicItem(accentColors, index + 1))),
    drawCircle(0, 0, 22, palette.saffron),
  ]);
}

export const shelfScenes: Scenes = {
  bookshelves: () =>
    drawShelves(drawWood(palette.walnut), palette.oak, [drawBooks, drawBooks, drawBooks]),
  'pharmacy-shelves': () =>
    drawShelves(drawWood(palette.mint), palette.white, [
      drawMedicines,
      drawMedicines,
      drawMedicines,
    ]),
  'bread-shelves': () =>
    drawShelves(drawBricks(palette.walnut), palette.oak, [
      createIconRow('baguette-bread'),
      createIconRow('bread', 'croissant'),
      createIconRow('flatbread', 'pretzel'),
    ]),
  'pastry-shelves': () =>
    drawShelves(drawWood(palette.teal), palette.cream, [
      createIconRow('cupcake', 'doughnut'),
      createIconRow('shortcake', 'birthday-cake'),
      createIconRow('cookie', 'pie', 'moon-cake'),
    ]),
  'grocery-shelves': () =>
    drawShelves(drawBricks(palette.lapis), palette.oak, [
      createIconRow('honey-pot', 'canned-food'),
      createIconRow('glass-of-milk', 'cheese-wedge'),
      createIconRow('beverage-box', 'bread', 'egg'),
    ]),
  'fruit-stall': () => [
    drawWood(palette.pine),
    [
      ['lemon', 'red-apple', 'pear'],
      ['grapes', 'tangerine', 'tomato'],
    ].map((names, row) => [
      drawShelf(410 + row * 290, palette.walnut),
      names.map((name, column) => moveTo(170 + column * 330, 410 + row * 290, drawCrate(name))),
    ]),
    moveTo(500, -10, drawAwning(palette.pomegranate), 1.4),
  ],
  'flower-stall': () => [
    drawTiles(palette.teal, '#1b7f86', palette.turquoise),
    drawFloor(660, palette.sand),
    drawShelf(340, palette.oak),
    ['blossom', 'rose', 'sunflower', 'tulip'].map((name, index) =>
      moveTo(130 + index * 247, 340, drawFlowerBucket(name, palette.cream), 1.05),
    ),
    ['sunflower', 'tulip', 'rose'].map((name, index) =>
      moveTo(190 + index * 310, 725, drawFlowerBucket(name, palette.brick), 1.35),
    ),
  ],
  pottery: () => [
    drawBricks(palette.sand),
    [345, 700].map((shelfY, row) => [
      drawShelf(shelfY, palette.walnut),
      repeatShape(3, column =>
        moveTo(175 + column * 325, shelfY - 147, drawPaintedPlate(row * 4 + column), 0.49),
      ),
    ]),
  ],
};
