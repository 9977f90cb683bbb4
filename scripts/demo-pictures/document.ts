import { filterDefinitions } from './effects';
import { drawRect, HEIGHT, type Shape, toMarkup, WIDTH } from './svg';

const GRADIENTS = `
  <radialGradient id="vignette" cx="0.42" cy="0.36" r="0.85">
    <stop stop-color="#fff3d6" stop-opacity="0.08"/><stop offset="0.5" stop-color="#805030" stop-opacity="0"/>
    <stop offset="1" stop-color="#1c0d18" stop-opacity="0.32"/>
  </radialGradient>
  <radialGradient id="glow">
    <stop stop-color="#fff0b8" stop-opacity="0.85"/><stop offset="0.4" stop-color="#ffd878" stop-opacity="0.3"/>
    <stop offset="1" stop-color="#ffd878" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="shade" x2="0" y2="1">
    <stop stop-color="#1a0c00" stop-opacity="0.4"/><stop offset="1" stop-color="#1a0c00" stop-opacity="0"/>
  </linearGradient>`;

/** Returns an HTML page that a scene fills. */
export function buildDocument(scene: Shape): string {
  return toMarkup([
    `<body style="margin: 0"><svg viewBox="0 0 ${WIDTH} ${HEIGHT}" style="display: block">`,
    ['<defs>', GRADIENTS, filterDefinitions, '</defs>'],
    scene,
    drawRect(0, 0, WIDTH, HEIGHT, 'url(#vignette)'),
    '</svg></body>',
  ]);
}
