import { type Appearance, getAppearance, type HairStyle } from './appearance';

// Path data for a 100 × 100 view box. The face is an ellipse centred at (50, 44).
const HAIR_PATHS: Record<HairStyle, { back?: string; front: string }> = {
  long: {
    back: 'M26 44C26 24 36 15 50 15S74 24 74 44V68Q74 73 68 73H32Q26 73 26 68Z',
    front: 'M31 44C30 27 39 20 50 20S70 27 69 44C62 41 55 36 51 29C47 36 39 41 31 44Z',
  },
  bob: {
    back: 'M27 44C27 25 36 16 50 16S73 25 73 44C73 52 75 58 70 63H30C25 58 27 52 27 44Z',
    front: 'M31 45C29 27 39 20 50 20S71 27 69 45C66 40 63 35 61 30C53 36 40 35 31 45Z',
  },
  bun: {
    back: 'M41 17A9 9 0 1 1 59 17A9 9 0 1 1 41 17Z',
    front: 'M32 46C27 28 38 19 50 19S73 28 68 46C65 37 58 34 50 28C42 34 35 37 32 46Z',
  },
  curls: {
    back: 'M31 58A9 9 0 0 1 25 43A10 10 0 0 1 29 26A11 11 0 0 1 42 16A12 12 0 0 1 58 16A11 11 0 0 1 71 26A10 10 0 0 1 75 43A9 9 0 0 1 69 58Z',
    front: 'M31 42C30 26 40 21 50 21S70 26 69 42Q62 40 61 33Q55 35 50 31Q45 35 39 33Q38 40 31 42Z',
  },
  headscarf: {
    front:
      'M27 45C27 25 37 16 50 16S73 25 73 45C73 58 69 64 71 74Q50 92 29 74C31 64 27 58 27 45ZM35 44C35 56 42 63 50 63S65 56 65 44C65 35 58 29 50 28C42 29 35 35 35 44Z',
  },
  short: {
    front: 'M32 44C28 27 37 19 50 19S72 27 68 44C66 40 65 35 63 31Q50 28 37 31C35 35 34 40 32 44Z',
  },
  parted: {
    front:
      'M32 45C27 32 31 23 38 22C46 14 74 17 68 45C66 41 65 37 64 33Q50 35 41 29C36 33 34 39 32 45Z',
  },
  receding: {
    front: 'M32 47C28 37 31 28 39 25C36 32 36 40 32 47ZM68 47C72 37 69 28 61 25C64 32 64 40 68 47Z',
  },
};

const SHOULDERS_PATH = 'M11 100C12 82 27 75 41 73H59C73 75 88 82 89 100Z';
const NECK_PATH = 'M42 58H58V73Q50 83 42 73Z';
const NECK_SHADOW_PATH = 'M42 58H58V66Q50 72 42 66Z';
const SHIRT_PATH = 'M41 71H59L62 75L54 100H46L38 75Z';
const TIE_PATH = 'M47 78H53L52 83L54 100H46L48 83Z';
const BEARD_PATH =
  'M33 45C33 60 41 68 50 68S67 60 67 45C65 51 62 54 59 54Q50 49 41 54C38 54 35 51 33 45ZM45 56Q50 61 55 56Q50 54 45 56Z';
const SHIRT_COLOR = '#f7f8fa';
const GLASSES =
  '<g fill="none" stroke="#2b2f38" stroke-width="1.4"><rect x="36.5" y="40" width="11" height="8" rx="3.5"/><rect x="52.5" y="40" width="11" height="8" rx="3.5"/><path d="M47.5 43H52.5"/></g>';

function drawPath(pathData: string | undefined, color: string, opacity = 1): string {
  return pathData
    ? `<path d="${pathData}" fill="${color}" fill-opacity="${opacity}" fill-rule="evenodd"/>`
    : '';
}

function drawBody({ outfit, outfitColor, accentColor, skinColor }: Appearance): string {
  return [
    drawPath(SHOULDERS_PATH, outfitColor),
    outfit === 'top' ? '' : drawPath(SHIRT_PATH, SHIRT_COLOR),
    drawPath(NECK_PATH, skinColor),
    drawPath(NECK_SHADOW_PATH, '#000', 0.12),
    outfit === 'tie' ? drawPath(TIE_PATH, accentColor) : '',
  ].join('');
}

/** Returns a flat SVG illustration that depends only on `memberId`. */
export function drawPortrait(memberId: number): string {
  const appearance = getAppearance(memberId);
  const { hairColor } = appearance;
  const hair = HAIR_PATHS[appearance.hairStyle];
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="0 0 100 100">',
    `<rect width="100" height="100" fill="${appearance.backgroundColor}"/>`,
    drawPath(hair.back, hairColor),
    drawBody(appearance),
    `<ellipse cx="50" cy="44" rx="17.5" ry="21" fill="${appearance.skinColor}"/>`,
    appearance.hasBeard ? drawPath(BEARD_PATH, hairColor) : '',
    drawPath(hair.front, hairColor),
    appearance.hasGlasses ? GLASSES : '',
    '</svg>',
  ].join('');
}

export function createPortraitUrl(memberId: number): string {
  return `data:image/svg+xml;base64,${btoa(drawPortrait(memberId))}`;
}
