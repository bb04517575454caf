import { getCyclicItem, getHash } from '../hash';
import { SAMPLE_MEMBER_IDS as IDS } from '../sampleMemberIds';

export type HairStyle =
  'long' | 'bob' | 'bun' | 'curls' | 'headscarf' | 'short' | 'parted' | 'receding';

export type Outfit = 'top' | 'jacket' | 'tie';

export interface Appearance {
  skinColor: string;
  hairStyle: HairStyle;
  hairColor: string;
  outfit: Outfit;
  outfitColor: string;
  accentColor: string;
  backgroundColor: string;
  hasGlasses: boolean;
  hasBeard: boolean;
}

const SKIN = {
  pale: '#f3d3bd',
  fair: '#e9bd9c',
  olive: '#d9a679',
  brown: '#c68a5e',
  dark: '#84553a',
};
const HAIR = {
  black: '#2a1c17',
  brown: '#5b3a24',
  auburn: '#9a4a26',
  blond: '#c9a057',
  gray: '#8f9196',
  white: '#f1f0ec',
};
const OUTFIT_COLORS = ['#32476b', '#2f3542', '#4a5568', '#2f5d5a', '#6b3246', '#3d3a6b'];
const ACCENT_COLORS = ['#b8433a', '#2f7fb5', '#d29a2e', '#3f8f6b', '#8460b5'];
const BACKGROUND_COLORS = ['#cdd6e4', '#d5dfd6', '#e2d9cd', '#d9d4e4', '#cbdde2'];
const FEMALE_HAIR_STYLES: HairStyle[] = ['long', 'bob', 'bun', 'curls'];
const MALE_HAIR_STYLES: HairStyle[] = ['short', 'parted', 'receding'];

function createWoman(
  skinColor: string,
  hairStyle: HairStyle,
  hairColor: string,
): Partial<Appearance> {
  return { skinColor, hairStyle, hairColor, outfit: 'jacket', hasGlasses: false, hasBeard: false };
}

function createMan(
  skinColor: string,
  hairStyle: HairStyle,
  hairColor: string,
): Partial<Appearance> {
  return { ...createWoman(skinColor, hairStyle, hairColor), outfit: 'tie' };
}

const FEATURED_APPEARANCES: Record<number, Partial<Appearance>> = {
  [IDS.main]: {
    ...createWoman(SKIN.brown, 'long', HAIR.black),
    outfit: 'top',
    outfitColor: '#32476b',
    backgroundColor: '#cdd6e4',
  },
  [IDS.veteran]: { ...createMan(SKIN.fair, 'receding', HAIR.white), hasGlasses: true },
  [IDS.sittingSmith]: createWoman(SKIN.pale, 'bob', HAIR.blond),
  [IDS.formerSmith]: { ...createMan(SKIN.dark, 'short', HAIR.gray), hasBeard: true },
  [IDS.peerSmith]: createWoman(SKIN.fair, 'bun', HAIR.white),
  [IDS.speaker]: { ...createWoman(SKIN.dark, 'curls', HAIR.gray), outfitColor: '#22252c' },
  [IDS.deputySpeaker]: { ...createMan(SKIN.pale, 'parted', HAIR.gray), hasGlasses: true },
  [IDS.teller]: { ...createMan(SKIN.fair, 'short', HAIR.auburn), hasBeard: true },
  [IDS.noInterests]: { ...createWoman(SKIN.olive, 'bun', HAIR.brown), hasGlasses: true },
  [IDS.quiet]: createMan(SKIN.pale, 'receding', HAIR.brown),
  [IDS.longName]: createWoman(SKIN.pale, 'bob', HAIR.white),
  [IDS.accented]: createWoman(SKIN.pale, 'long', HAIR.auburn),
  [IDS.saintSeat]: createMan(SKIN.olive, 'parted', HAIR.black),
  [IDS.prefixSeat]: createWoman(SKIN.dark, 'bun', HAIR.black),
  [IDS.former]: { ...createWoman(SKIN.fair, 'curls', HAIR.gray), hasGlasses: true },
  [IDS.lastOfVacantSeat]: createMan(SKIN.fair, 'parted', HAIR.brown),
  [IDS.peerFormerMp]: { ...createMan(SKIN.pale, 'short', HAIR.white), hasBeard: true },
  [IDS.peerNeverMp]: createWoman(SKIN.olive, 'bob', HAIR.black),
  [IDS.newMember]: createWoman(SKIN.olive, 'headscarf', '#2f6f73'),
};

/** Generated names and portraits agree because both follow this rule. */
export function isFemaleId(memberId: number): boolean {
  return memberId % 2 === 0;
}

export function getAppearance(memberId: number): Appearance {
  const selectItem = <Item>(items: Item[], seed: number): Item =>
    getCyclicItem(items, getHash(memberId, seed));
  const isFemale = isFemaleId(memberId);
  const skinColor = selectItem(Object.values(SKIN), 1);
  const hasDarkSkin = skinColor === SKIN.brown || skinColor === SKIN.dark;
  return {
    skinColor,
    hairStyle: selectItem(isFemale ? FEMALE_HAIR_STYLES : MALE_HAIR_STYLES, 2),
    hairColor: selectItem(
      hasDarkSkin ? [HAIR.black, HAIR.black, HAIR.gray] : Object.values(HAIR),
      3,
    ),
    outfit: selectItem<Outfit>(isFemale ? ['top', 'jacket'] : ['tie', 'tie', 'jacket'], 4),
    outfitColor: selectItem(OUTFIT_COLORS, 5),
    accentColor: selectItem(ACCENT_COLORS, 6),
    backgroundColor: selectItem(BACKGROUND_COLORS, 7),
    hasGlasses: getHash(memberId, 8) % 4 === 0,
    hasBeard: !isFemale && getHash(memberId, 9) % 4 === 0,
    ...FEATURED_APPEARANCES[memberId],
  };
}
