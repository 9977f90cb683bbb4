/** The colors that the scenes share, after Persian glazed tiles and brickwork. */
export const palette = {
  turquoise: '#27aeb0',
  teal: '#146b73',
  lapis: '#21468f',
  navy: '#182648',
  sky: '#bfe3ee',
  mint: '#cdeadd',
  leaf: '#4c9a45',
  pine: '#25603f',
  saffron: '#f6b52e',
  orange: '#ee7f2d',
  pomegranate: '#bf2f3c',
  rose: '#f2b8b5',
  plum: '#6d3562',
  brick: '#cf7a52',
  sand: '#e8c898',
  cream: '#fbf1de',
  white: '#fffdf8',
  oak: '#c68d55',
  walnut: '#6b4029',
  steel: '#b9c2cc',
  charcoal: '#2e323c',
} as const;

export const accentColors = [
  palette.turquoise,
  palette.pomegranate,
  palette.saffron,
  palette.lapis,
  palette.orange,
  palette.teal,
] as const;
