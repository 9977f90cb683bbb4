import type { AuditAction } from '@dorobar/shared/api';
import type { SectionName } from '../../sections';

/** The section in which each action is taken. Outside reports, targetId is a place or a member. */
export const sectionsByAction: Record<AuditAction, SectionName> = {
  placeApproved: 'registrations',
  placeRejected: 'registrations',
  placeHidden: 'places',
  placeRestored: 'places',
  placeEdited: 'places',
  claimApproved: 'claims',
  claimRejected: 'claims',
  correctionApplied: 'corrections',
  correctionRejected: 'corrections',
  reviewRemoved: 'reports',
  photoRemoved: 'reports',
  replyRemoved: 'reports',
  messageRemoved: 'reports',
  reportsDismissed: 'reports',
  memberSuspended: 'members',
  memberReinstated: 'members',
};
