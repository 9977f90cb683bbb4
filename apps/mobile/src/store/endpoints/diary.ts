import { cursorPaging, type DiaryEntryList } from '@dorobar/shared/api';
import { api } from '../api';

/** Larger than the default, because only the first page is readable offline. */
const DIARY_PAGE_SIZE = 50;

export const diaryApi = api.injectEndpoints({
  endpoints: build => ({
    listDiary: build.infiniteQuery<DiaryEntryList, void, string>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({
        url: '/me/checkins',
        params: { cursor: pageParam || undefined, limit: DIARY_PAGE_SIZE },
        cacheAs: pageParam ? undefined : { group: 'diary' },
      }),
      providesTags: ['Diary'],
    }),
  }),
});

export const { useListDiaryInfiniteQuery } = diaryApi;
