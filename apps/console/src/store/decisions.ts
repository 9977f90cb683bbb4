import { isApiError, type AuditAction, type ReportTargetType } from '@dorobar/shared/api';

/** Each operation that decides on an item: its path below /moderation and its audit action. */
export const decisionOperations = {
  approvePlace: { path: 'places/:id/approve', action: 'placeApproved' },
  rejectPlace: { path: 'places/:id/reject', action: 'placeRejected' },
  hidePlace: { path: 'places/:id/hide', action: 'placeHidden' },
  restorePlace: { path: 'places/:id/restore', action: 'placeRestored' },
  approveClaim: { path: 'claims/:id/approve', action: 'claimApproved' },
  rejectClaim: { path: 'claims/:id/reject', action: 'claimRejected' },
  applyCorrection: { path: 'corrections/:id/apply', action: 'correctionApplied' },
  rejectCorrection: { path: 'corrections/:id/reject', action: 'correctionRejected' },
  dismissReports: { path: 'reports/dismiss', action: 'reportsDismissed' },
  removeReview: { path: 'reviews/:id/remove', action: 'reviewRemoved' },
  removePhoto: { path: 'photos/:id/remove', action: 'photoRemoved' },
  removeReply: { path: 'replies/:id/remove', action: 'replyRemoved' },
  removeMessage: { path: 'messages/:id/remove', action: 'messageRemoved' },
  suspendMember: { path: 'members/:id/suspend', action: 'memberSuspended' },
  reinstateMember: { path: 'members/:id/reinstate', action: 'memberReinstated' },
} satisfies Record<string, { path: string; action: AuditAction }>;

export type DecisionOperation = keyof typeof decisionOperations;

export interface Decision {
  operation: DecisionOperation;
  targetId: string;
  /** Required by dismissReports. */
  targetType?: ReportTargetType;
  reason?: string;
}

export function buildDecisionRequest({ operation, targetId, targetType, reason }: Decision) {
  const reasonInput = reason === undefined ? undefined : { reason };
  return {
    url: `/moderation/${decisionOperations[operation].path.replace(':id', targetId)}`,
    method: 'post',
    data: operation === 'dismissReports' ? { targetId, targetType, reason } : reasonInput,
  };
}

/** Whether error means that another moderator decided first, or that the item was deleted. */
export function isDecisionObsolete(error: unknown): boolean {
  return isApiError(error) && (error.code === 'already_decided' || error.status === 404);
}
