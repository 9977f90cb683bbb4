import { inputLimits, type ReportTargetType } from '@dorobar/shared/api';

export const reasonsByTargetType = {
  review: ['spam', 'offensive', 'fake', 'unrelated', 'privacy', 'other'],
  photo: ['spam', 'offensive', 'unrelated', 'privacy', 'copyright', 'other'],
  reply: ['spam', 'offensive', 'harassment', 'privacy', 'other'],
  message: ['spam', 'offensive', 'harassment', 'scam', 'other'],
} as const satisfies Record<ReportTargetType, string[]>;

/** The server's one reason field holds the label of the preset, then the details. */
const RESERVED_LABEL_LENGTH = 50;
export const MAX_DETAILS_LENGTH = inputLimits.ReasonInput.reason.maxLength - RESERVED_LABEL_LENGTH;

export interface ReportValues {
  presetLabel: string;
  details: string;
}

export function buildReason({ presetLabel, details }: ReportValues): string {
  return details ? `${presetLabel}: ${details}` : presetLabel;
}
