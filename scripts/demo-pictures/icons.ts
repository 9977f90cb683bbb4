import { icons as iconSet } from '@iconify-json/fluent-emoji';

import { addBlur } from './effects';
import { drawEllipse, moveTo, type Shape } from './svg';

const ICON_SIZE = 32;
const ICON_PADDING = 2;

/** Draws a Fluent Emoji centered on x and y. */
export function drawIcon(name: string, x: number, y: number, size: number, degrees = 0): Shape {
  const icon = iconSet.icons[name];
  if (!icon) {
    throw new Error(`Unknown Fluent Emoji name: ${name}`);
  }
  return moveTo(x, y, moveTo(-ICON_SIZE / 2, -ICON_SIZE / 2, icon.body), size / ICON_SIZE, degrees);
}

/** Draws a Fluent Emoji whose bottom edge is at baseY, with a contact shadow. */
export function drawStandingIcon(name: string, x: number, baseY: number, size: number): Shape {
  return [
    // The unfilled ellipse enlarges the filter region, which would otherwise clip the blur.
    addBlur(
      drawEllipse(x, baseY, size / 2, size / 4, 'none'),
      drawEllipse(x + size * 0.04, baseY, size * 0.38, size * 0.045, '#1a0c0080'),
    ),
    drawIcon(name, x, baseY - size * (0.5 - ICON_PADDING / ICON_SIZE), size),
  ];
}
