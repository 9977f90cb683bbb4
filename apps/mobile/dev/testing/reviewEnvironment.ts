import type { Photo, PlaceDetail, Review, ReviewInput, User } from '@dorobar/shared/api';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeFailure } from '../fakes/api';
import { createTestEnvironment, type EnvironmentOptions } from './environment';
import { buildPage, buildPhoto, buildPlaceDetail, buildReview, buildUser } from './fixtures';

export const member = buildUser({ displayName: 'Dara' });
export const placeId = buildPlaceDetail().id;

interface ReviewEnvironmentOptions extends EnvironmentOptions {
  place?: Partial<PlaceDetail>;
  reviews?: Review[];
}

export function buildOwnReview(overrides: Partial<Review> = {}): Review {
  return buildReview({ placeId, author: member, ...overrides });
}

/** One place whose reviews and photos follow the app's writes. member is signed in by default. */
export function createReviewEnvironment({
  place,
  reviews = [],
  ...options
}: ReviewEnvironmentOptions = {}) {
  const environment = createTestEnvironment({ user: member, ...options });
  const { api } = environment;
  const findReview = (reviewId: unknown) => reviews.find(({ id }) => id === reviewId);
  const listOwnReviews = () => reviews.filter(({ userId }) => userId === member.id);
  const listVisibleReviews = () => reviews.filter(({ status }) => status === 'visible');
  const addPlace = (review: Review) => ({ ...review, place: getPlace() });

  function getPlace(caller?: User) {
    const count = listVisibleReviews().length;
    return buildPlaceDetail({
      id: placeId,
      ratingSummary: { average: 4, count, histogram: [0, 0, 0, count, 0] },
      viewer: caller && {
        isOwner: place?.ownerId === caller.id,
        isSaved: false,
        hasPendingClaim: false,
        reviewId: listOwnReviews()[0]?.id,
      },
      ...place,
    });
  }

  function updateReview(reviewId: unknown, changes: Partial<Review>) {
    const review = findReview(reviewId);
    return review ? addPlace(Object.assign(review, changes)) : new FakeFailure(404);
  }

  function storePhoto(): Photo {
    const photo = buildPhoto({ placeId, userId: member.id });
    listOwnReviews()[0]?.photos.push(photo);
    return photo;
  }

  api.respond('get', '/places/{id}', ({ headers }) =>
    getPlace(headers.Authorization ? member : undefined),
  );
  api.respond('get', '/places/{id}/reviews', () => buildPage(listVisibleReviews()));
  api.respond('get', '/me/reviews', () => buildPage(listOwnReviews().map(addPlace)));
  api.respond('get', '/reviews/{id}', ({ params }) => updateReview(params.id, {}));
  api.respond('put', '/reviews/{id}', ({ params, body }) =>
    updateReview(params.id, body as ReviewInput),
  );
  api.respond('post', '/reviews/{id}/reply', ({ params, body }) =>
    updateReview(params.id, { ownerReply: (body as ReviewInput).text }),
  );
  api.respond(
    'delete',
    '/reviews/{id}/reply',
    ({ params }) => void updateReview(params.id, { ownerReply: undefined }),
  );
  api.respond('post', '/photos', storePhoto);
  api.respond('post', '/reviews', ({ body }) => {
    const review = buildOwnReview(body as ReviewInput);
    reviews.unshift(review);
    return review;
  });
  api.respond('delete', '/reviews/{id}', ({ params }) => {
    reviews.splice(
      reviews.findIndex(({ id }) => id === params.id),
      1,
    );
  });
  return { ...environment, reviews, storePhoto };
}

/** Presses the last control with this label, which is on the top screen or sheet. */
export async function pressLabel(label: string) {
  const [control] = (await screen.findAllByLabelText(label)).slice(-1);
  await act(async () => control && fireEvent.press(control));
}

export async function pressText(text: string) {
  const control = await screen.findByText(text);
  await act(async () => fireEvent.press(control));
}
