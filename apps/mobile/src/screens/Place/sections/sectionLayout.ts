import type { PlaceDetail } from '@dorobar/shared/api';

export type SectionKey = 'overview' | 'menu' | 'reviews' | 'photos';
export type SectionHeights = Partial<Record<SectionKey, number>>;

/** A section becomes active when its top is within this distance of the tabs. */
const ACTIVATION_DISTANCE = 80;

/** The server returns menuItems for food categories only. */
export function listSectionKeys({ menuItems }: PlaceDetail): SectionKey[] {
  return menuItems.length > 0
    ? ['overview', 'menu', 'reviews', 'photos']
    : ['overview', 'reviews', 'photos'];
}

/** The distance from the top of the first section to the top of the section with this key. */
export function getSectionOffset(
  keys: SectionKey[],
  heights: SectionHeights,
  key: SectionKey,
): number {
  return keys
    .slice(0, keys.indexOf(key))
    .reduce((offset, previousKey) => offset + (heights[previousKey] ?? 0), 0);
}

export function findActiveSection(
  keys: SectionKey[],
  heights: SectionHeights,
  offset: number,
): SectionKey {
  return (
    keys
      .filter(key => getSectionOffset(keys, heights, key) <= offset + ACTIVATION_DISTANCE)
      .at(-1) ?? 'overview'
  );
}
