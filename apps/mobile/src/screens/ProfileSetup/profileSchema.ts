import { inputLimits, type Neighborhood } from '@dorobar/shared/api';
import { createTextSchema } from '@dorobar/shared/forms';
import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

/** The rules of ProfileFields. t uses the common namespace. */
export function createProfileSchema(t: TFunction) {
  return z.object({
    displayName: createTextSchema(inputLimits.UserInput.displayName, t),
    homeNeighborhood: z.custom<Neighborhood | null>(),
  });
}

export type ProfileValues = z.infer<ReturnType<typeof createProfileSchema>>;
