import type {
  Member,
  Neighborhood,
  Page,
  Photo,
  Place,
  PlaceDetail,
  Review,
  User,
} from '@dorobar/shared/api';
import { v4 as generateUuid } from 'uuid';

const CREATED_AT = '2027-01-02T08:30:00Z';

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

export function buildNeighborhood(overrides: Partial<Neighborhood> = {}): Neighborhood {
  return {
    id: generateUuid(),
    name: 'یوسف‌آباد',
    nameEn: 'Yousef Abad',
    city: 'Tehran',
    centerLat: 35.73,
    centerLng: 51.405,
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: generateUuid(),
    name: 'Test Place',
    categoryId: 'cafe',
    lat: 35.725,
    lng: 51.407,
    address: '',
    neighborhoodId: generateUuid(),
    status: 'approved',
    slug: 'test-place',
    ratingAvg: 0,
    ratingCount: 0,
    createdAt: CREATED_AT,
    hours: [],
    utcOffset: '+03:30',
    ...overrides,
  };
}

export function buildPlaceDetail(overrides: Partial<PlaceDetail> = {}): PlaceDetail {
  return {
    ...buildPlace(),
    neighborhood: buildNeighborhood(),
    source: 'owner',
    menuItems: [],
    transitStops: [],
    ratingSummary: { average: 0, count: 0, histogram: [0, 0, 0, 0, 0] },
    photos: [],
    photoCount: 0,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: generateUuid(),
    displayName: 'Test Member',
    level: 'newcomer',
    reviewCount: 0,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    ...buildMember(),
    email: 'member@dorobar.test',
    points: 0,
    role: 'member',
    sharesCheckIns: false,
    acceptsRules: true,
    language: 'en',
    emailsUnreadMessages: true,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = generateUuid();
  return {
    id,
    placeId: generateUuid(),
    userId: generateUuid(),
    storageKey: `${id}.jpg`,
    url: `/media/${id}.jpg`,
    thumbnailUrl: `/media/${id}.thumb.jpg`,
    width: 1600,
    height: 1200,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  const author = overrides.author ?? buildMember();
  return {
    id: generateUuid(),
    placeId: generateUuid(),
    userId: author.id,
    rating: 4,
    text: 'Good coffee and a quiet room.',
    status: 'visible',
    isVisited: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    author,
    photos: [],
    ...overrides,
  };
}
