import type { ModerationSummary } from '@dorobar/shared/api';
import type { IconDefinition } from '@dorobar/shared/components';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';

/** Each name is also the first segment of the section's path. */
export const sectionNames = [
  'registrations',
  'claims',
  'reports',
  'corrections',
  'places',
  'members',
  'audit',
] as const;

export type SectionName = (typeof sectionNames)[number];

interface Section {
  icon: IconDefinition;
  /** Present for a queue of items that await a decision. */
  countKey?: keyof ModerationSummary;
}

export const sections: Record<SectionName, Section> = {
  registrations: { icon: faStore, countKey: 'registrationCount' },
  claims: { icon: faKey, countKey: 'claimCount' },
  reports: { icon: faFlag, countKey: 'reportCount' },
  corrections: { icon: faPen, countKey: 'correctionCount' },
  places: { icon: faLocationDot },
  members: { icon: faUsers },
  audit: { icon: faClockRotateLeft },
};

export function getPlacePath(placeId: string) {
  return `/places/${placeId}`;
}

/** The API finds a member only by search, so the path carries displayName as the query. */
export function getMemberPath(memberId: string, displayName: string) {
  return `/members/${memberId}?${new URLSearchParams({ q: displayName })}`;
}
