import type { DiaryEntry, FeedItem, Leaderboard, LeaderboardEntry } from '@dorobar/shared/api';
import { v4 as generateUuid } from 'uuid';
import { buildMember, buildPlace } from './fixtures';

export function buildDiaryEntry(overrides: Partial<DiaryEntry> = {}): DiaryEntry {
  const place = overrides.place ?? buildPlace();
  return {
    id: generateUuid(),
    userId: generateUuid(),
    placeId: place.id,
    neighborhoodId: place.neighborhoodId,
    visitedAt: '2027-01-08T08:30:00Z',
    visitedOn: '2027-01-08',
    isShared: false,
    isShareable: true,
    place,
    ...overrides,
  };
}

export function buildFeedItem(overrides: Partial<FeedItem> = {}): FeedItem {
  return {
    id: generateUuid(),
    kind: 'checkin',
    occurredOn: '2027-01-08',
    author: buildMember(),
    place: buildPlace(),
    ...overrides,
  };
}

export function buildLeaderboardEntries(entryCount: number): LeaderboardEntry[] {
  return Array.from({ length: entryCount }, (_, index) => ({
    rank: index + 1,
    points: (entryCount - index) * 100,
    user: buildMember({ displayName: `Member ${index + 1}` }),
  }));
}

export function buildLeaderboard(overrides: Partial<Leaderboard> = {}): Leaderboard {
  return {
    items: [],
    nextCursor: null,
    calendar: 'gregorian',
    monthStart: '2027-01-01',
    remainingDayCount: 23,
    ...overrides,
  };
}
