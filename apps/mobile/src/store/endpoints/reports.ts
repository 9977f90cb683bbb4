import type { Report, ReportInput } from '@dorobar/shared/api';
import { api } from '../api';

const reportsApi = api.injectEndpoints({
  endpoints: build => ({
    // Needs no idempotency key: the server keeps one report per reporter and target.
    createReport: build.mutation<Report, ReportInput>({
      query: data => ({ method: 'post', url: '/reports', data }),
    }),
  }),
});

export const { useCreateReportMutation } = reportsApi;
