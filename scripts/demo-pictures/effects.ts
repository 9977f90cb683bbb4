import type { Shape } from './svg';

function buildInnerShade(offset: number, color: string, result: string): string {
  return `<feGaussianBlur in="SourceAlpha" stdDeviation="${Math.abs(offset)}"/>
    <feOffset dx="${offset * 0.6}" dy="${offset}" result="shifted"/>
    <feFlood flood-color="${color}"/><feComposite operator="out" in2="shifted"/>
    <feComposite operator="in" in2="SourceAlpha" result="${result}"/>`;
}

function buildRelief(depth: number): string {
  return `${buildInnerShade(depth, '#ffffff70', 'light')}${buildInnerShade(-depth, '#3a160055', 'dark')}
    <feMerge><feMergeNode in="SourceGraphic"/><feMergeNode in="light"/><feMergeNode in="dark"/></feMerge>
    <feDropShadow dx="${depth / 2}" dy="${depth}" stdDeviation="${depth * 0.7}" flood-color="#24100055"/>`;
}

const filters = {
  shadow: '<feDropShadow dx="10" dy="16" stdDeviation="13" flood-color="#1a0c0070"/>',
  blur: '<feGaussianBlur stdDeviation="9"/>',
  relief: buildRelief(3),
  volume: buildRelief(11),
  recess: `${buildInnerShade(13, '#1a0c0070', 'dark')}<feComposite in2="SourceGraphic"/>`,
  distortion: `<feTurbulence type="fractalNoise" baseFrequency="0.025" numOctaves="2"/>
    <feDisplacementMap in="SourceGraphic" scale="22" xChannelSelector="R" yChannelSelector="G"/>
    <feGaussianBlur stdDeviation="0.6"/>`,
};

export const filterDefinitions: Shape = Object.entries(filters).map(
  ([id, primitives]) =>
    `<filter id="${id}" x="-40%" y="-40%" width="190%" height="200%" color-interpolation-filters="sRGB">${primitives}</filter>`,
);

function createEffect(id: keyof typeof filters) {
  return (...shapes: Shape[]): Shape => [`<g filter="url(#${id})">`, shapes, '</g>'];
}

export const addShadow = createEffect('shadow');
export const addBlur = createEffect('blur');
/** Shades the edges of a small object, as lit from the top left. */
export const addRelief = createEffect('relief');
/** Shades the edges of a large object, as lit from the top left. */
export const addVolume = createEffect('volume');
/** Shades a shape as lying below its surroundings. */
export const addRecess = createEffect('recess');
export const addDistortion = createEffect('distortion');
