// Still lifes on a counter, in front of a tiled niche.
import { addRecess, addRelief, addShadow } from './effects';
import { drawStandingIcon } from './icons';
import { palette } from './palette';
import { drawFloor, drawTiles, getArchPath } from './surfaces';
import {
  drawCircle,
  drawEllipse,
  fillPath,
  moveTo,
  type Scenes,
  type Shape,
  strokePath,
} from './svg';

type IconNames = [left: string, center: string, right: string];

function drawStillLife(wall: Shape, nicheColor: string, [left, center, right]: IconNames): Shape {
  const arch = getArchPath(580, 540);
  return [
    wall,
    moveTo(500, 570, [
      addRelief(strokePath(arch, palette.cream, 30)),
      addRecess(fillPath(arch, nicheColor)),
    ]),
    drawCircle(500, 360, 300, 'url(#glow)'),
    drawFloor(550, palette.oak),
    addShadow(addRelief(drawEllipse(500, 635, 270, 58, palette.white))),
    drawEllipse(500, 630, 215, 38, '#00000010'),
    drawStandingIcon(left, 145, 630, 270),
    drawStandingIcon(right, 860, 630, 270),
    drawStandingIcon(center, 500, 645, 470),
  ];
}

export const counterScenes: Scenes = {
  burger: () =>
    drawStillLife(drawTiles(palette.navy, palette.lapis, palette.turquoise), palette.teal, [
      'french-fries',
      'hamburger',
      'cup-with-straw',
    ]),
  falafel: () =>
    drawStillLife(drawTiles(palette.orange, palette.saffron, palette.cream), palette.pomegranate, [
      'falafel',
      'stuffed-flatbread',
      'green-salad',
    ]),
  cake: () =>
    drawStillLife(drawTiles(palette.rose, palette.cream, palette.rose), palette.plum, [
      'teapot',
      'shortcake',
      'cupcake',
    ]),
  'ice-cream': () =>
    drawStillLife(drawTiles(palette.turquoise, palette.mint, palette.white), palette.pomegranate, [
      'tropical-drink',
      'ice-cream',
      'pineapple',
    ]),
  cosmetics: () =>
    drawStillLife(drawTiles(palette.plum, palette.rose, palette.cream), palette.teal, [
      'lotion-bottle',
      'lipstick',
      'mirror',
    ]),
};
