import type { Correction, CorrectionInput } from '@dorobar/shared/api';
import { api } from '../api';

const correctionsApi = api.injectEndpoints({
  endpoints: build => ({
    createCorrection: build.mutation<
      Correction,
      { placeId: string; input: CorrectionInput; idempotencyKey: string }
    >({
      query: ({ placeId, input, idempotencyKey }) => ({
        method: 'POST',
        url: `/places/${encodeURIComponent(placeId)}/corrections`,
        data: input,
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    }),
  }),
});

export const { useCreateCorrectionMutation } = correctionsApi;
