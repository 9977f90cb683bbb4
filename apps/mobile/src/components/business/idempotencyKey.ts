import { v5 as deriveUuid } from 'uuid';

/** Equal input of one form gets the same key, so a retry has no second effect. formId is a UUID. */
export function deriveIdempotencyKey(formId: string, input: object): string {
  return deriveUuid(JSON.stringify(input), formId);
}
