import {
  cursorPaging,
  readDataUrl,
  type AuditEntry,
  type BusinessInput,
  type CodeRequestInput,
  type CodeVerificationInput,
  type ModerationClaim,
  type ModerationCorrection,
  type ModerationMember,
  type ModerationPlace,
  type ModerationPlaceDetail,
  type ModerationSummary,
  type NeighborhoodDetail,
  type Page,
  type Place,
  type PlaceStatus,
  type ReportGroup,
  type Session,
  type User,
} from '@dorobar/shared/api';
import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';
import { buildDecisionRequest, isDecisionObsolete, type Decision } from './decisions';

const POLLING_INTERVAL_MS = 30_000;
const STATIC_DATA_RETENTION_SECONDS = 300;

/** Query options for data that members and other moderators change. */
export const liveQueryOptions = {
  pollingInterval: POLLING_INTERVAL_MS,
  skipPollingIfUnfocused: true,
  refetchOnFocus: true,
};

// One decision can change several queues, the counts and the audit log, so they share one tag.
const moderationTags = ['Moderation'] as const;

export const api = createApi({
  baseQuery,
  tagTypes: moderationTags,
  // A decision must never rest on data cached during an earlier visit.
  keepUnusedDataFor: 0,
  refetchOnReconnect: true,
  endpoints: build => {
    function defineList<Item, Filter extends object | void = void>(path: string) {
      return build.infiniteQuery<Page<Item>, Filter, string>({
        infiniteQueryOptions: cursorPaging,
        query: ({ queryArg, pageParam }) => ({
          url: `/moderation/${path}`,
          params: { ...queryArg, cursor: pageParam || undefined },
        }),
        providesTags: moderationTags,
      });
    }

    return {
      requestCode: build.mutation<void, CodeRequestInput>({
        query: data => ({ url: '/auth/request', method: 'post', data }),
      }),
      verifyCode: build.mutation<Session, CodeVerificationInput>({
        query: data => ({ url: '/auth/verify', method: 'post', data }),
      }),
      signOut: build.mutation<void, void>({
        query: () => ({ url: '/auth/signout', method: 'post' }),
      }),
      getAccount: build.query<User, void>({ query: () => ({ url: '/me' }) }),
      getNeighborhood: build.query<NeighborhoodDetail, string>({
        query: id => ({ url: `/neighborhoods/${id}` }),
        keepUnusedDataFor: STATIC_DATA_RETENTION_SECONDS,
      }),
      /** Returns the photo at photoUrl as a data URL. */
      getMedia: build.query<string, string>({
        query: photoUrl => ({ url: new URL(photoUrl).pathname, responseType: 'blob' }),
        transformResponse: readDataUrl,
        keepUnusedDataFor: STATIC_DATA_RETENTION_SECONDS,
      }),
      getModerationSummary: build.query<ModerationSummary, void>({
        query: () => ({ url: '/moderation/summary' }),
        providesTags: moderationTags,
      }),
      getModerationPlace: build.query<ModerationPlaceDetail, string>({
        query: id => ({ url: `/moderation/places/${encodeURIComponent(id)}` }),
        providesTags: moderationTags,
      }),
      listRegistrations: defineList<ModerationPlace>('registrations'),
      listClaims: defineList<ModerationClaim>('claims'),
      listReports: defineList<ReportGroup>('reports'),
      listCorrections: defineList<ModerationCorrection>('corrections'),
      listAuditEntries: defineList<AuditEntry>('audit-log'),
      searchModerationPlaces: defineList<ModerationPlace, { q?: string; status?: PlaceStatus }>(
        'places',
      ),
      searchMembers: defineList<ModerationMember, { q?: string; suspended?: boolean }>('members'),
      editPlace: build.mutation<Place, { id: string; input: BusinessInput }>({
        query: ({ id, input }) => ({ url: `/moderation/places/${id}`, method: 'put', data: input }),
        invalidatesTags: (_place, error) => (error ? [] : moderationTags),
      }),
      submitDecision: build.mutation<unknown, Decision>({
        query: buildDecisionRequest,
        invalidatesTags: (_result, error) =>
          !error || isDecisionObsolete(error) ? moderationTags : [],
      }),
    };
  },
});
