import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { FakeFailure } from '../../../dev/fakes/api';
import { buildMember, buildPage, buildPhoto, buildReview } from '../../../dev/testing/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  buildOwnReview,
  createReviewEnvironment,
  member,
  placeId,
  pressLabel,
  pressText,
} from '../../../dev/testing/reviewEnvironment';

const REVIEWS_PATH = '/places/{id}/reviews';
const MENU_LABEL = 'Options for the review by Test Member';

const buildPhotos = (length, overrides) =>
  Array.from({ length }, () => buildPhoto({ placeId, ...overrides }));

async function openScreen(routeName, options, params = { placeId }) {
  const environment = createReviewEnvironment(options);
  environment.api.respond('post', '/reports', {});
  await renderApp(environment, routeName, params);
  return environment;
}

async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

describe('the reviews of a place', () => {
  it('invite the first review', async () => {
    await openScreen('Place');

    expect(await screen.findByText('Be the first to review.')).toBeOnTheScreen();
  });

  it('load the next page on Show more', async () => {
    const environment = createReviewEnvironment({ reviews: [buildReview()] });
    environment.api.respond('get', REVIEWS_PATH, ({ params }) =>
      params.cursor
        ? buildPage([buildReview({ text: 'Second page' })])
        : buildPage(environment.reviews, 'next'),
    );
    await renderApp(environment, 'Place', { placeId });

    await pressLabel('Show more');

    expect(await screen.findByText('Second page')).toBeOnTheScreen();
    expect(screen.getAllByTestId('review')).toHaveLength(2);
  });

  it('say when a filter matches nothing', async () => {
    const { api } = await openScreen('Place', { reviews: [buildReview()] });
    await screen.findByTestId('review');
    api.respond('get', REVIEWS_PATH, buildPage([]));

    await pressLabel('With photos');

    expect(await screen.findByText('No reviews like that yet')).toBeOnTheScreen();
    expect(api.listRequests('get', REVIEWS_PATH).at(-1).params.filter).toBe('withPhotos');
  });

  it('load on Retry after a failure', async () => {
    const environment = createReviewEnvironment({ reviews: [buildReview()] });
    environment.api.respond('get', REVIEWS_PATH, new FakeFailure(500));
    await renderApp(environment, 'Place', { placeId });
    await screen.findByLabelText('Retry');
    environment.api.respond('get', REVIEWS_PATH, buildPage(environment.reviews));

    await pressLabel('Retry');

    expect(await screen.findByTestId('review')).toBeOnTheScreen();
  });

  it('are readable after an offline restart', async () => {
    const review = buildReview();
    const { storage } = await openScreen('Place', { reviews: [review] });
    await screen.findByText(review.text);
    screen.unmount();

    await openScreen('Place', { storage, device: { isOnline: false } });

    expect(await screen.findByText(review.text)).toBeOnTheScreen();
  });

  it('collapse a long text until Read more', async () => {
    const text = 'word '.repeat(400).trim();
    await openScreen('Place', { reviews: [buildReview({ text })] });
    expect(await screen.findByText(text)).toHaveProp('numberOfLines', 5);

    await pressText('Read more');

    expect(screen.getByText(text).props.numberOfLines).toBeUndefined();
  });

  it('offer to block the business that replied', async () => {
    const reviews = [buildReview({ ownerReply: 'Thanks' })];
    await openScreen('Place', { reviews, place: { ownerId: buildMember().id } });

    await pressLabel(MENU_LABEL);
    await pressText('Block Test Place');

    expect(screen.getByText('Block Test Place?')).toBeOnTheScreen();
  });
});

describe('the owner', () => {
  const openAsOwner = (routeName, review = buildReview()) =>
    openScreen(routeName, { place: { ownerId: member.id }, reviews: [review] });

  it('has Reply instead of Write a review', async () => {
    await openAsOwner('Place');

    expect(await screen.findByLabelText('Reply')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a review')).toBeNull();
  });

  it('gets the unanswered reviews first in the business screen', async () => {
    const { api } = await openAsOwner('BusinessReviews');
    await screen.findByTestId('review');

    expect(api.listRequests('get', REVIEWS_PATH)[0].params.filter).toBe('unansweredFirst');
  });

  it('edits a reply', async () => {
    await openAsOwner('BusinessReviews', buildReview({ ownerReply: 'Thanks' }));

    await pressLabel('Edit reply');
    await typeText('Your reply', 'Thank you very much');
    await pressLabel('Save changes');

    expect(await screen.findByText('Thank you very much')).toBeOnTheScreen();
  });

  it('keeps the text of a reply that fails to save', async () => {
    const { api } = await openAsOwner('BusinessReviews');
    api.respond('post', '/reviews/{id}/reply', new FakeFailure(503, { message: 'Try later.' }));

    await pressLabel('Reply');
    await typeText('Your reply', 'Thanks');
    await pressLabel('Post reply');

    expect(await screen.findByText('Try later.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Thanks')).toBeOnTheScreen();
  });

  it('deletes a reply', async () => {
    await openAsOwner('BusinessReviews', buildReview({ ownerReply: 'Thanks' }));

    await pressLabel(MENU_LABEL);
    await pressText('Delete reply');
    await pressLabel('Delete');

    await waitFor(() => expect(screen.queryByText('Thanks')).toBeNull());
  });
});

describe('a report', () => {
  it.each(['review', 'reply'])(
    'of a %s sends the preset reason and the details',
    async targetType => {
      const review = buildReview({ ownerReply: 'Thanks' });
      const { api } = await openScreen('Place', {
        reviews: [review],
        place: { ownerId: buildMember().id },
      });

      await pressLabel(MENU_LABEL);
      await pressText(`Report ${targetType}`);
      await pressLabel('Spam or advertising');
      await typeText('Details (optional)', 'A link to a shop');
      await pressLabel('Send report');

      expect(api.listRequests('post', '/reports')).toMatchObject([
        {
          body: {
            targetType,
            targetId: review.id,
            reason: 'Spam or advertising: A link to a shop',
          },
        },
      ]);
    },
  );

  it('needs a reason', async () => {
    const { api } = await openScreen('Report', {}, { targetType: 'message', targetId: 'message' });

    await pressLabel('Send report');

    expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
    expect(api.listRequests('post', '/reports')).toEqual([]);
  });
});

describe('the photo viewer', () => {
  // react-native-zoom-toolkit passes dependency arrays, which Reanimated ignores with a warning.
  beforeAll(() => configureReanimatedLogger({ level: ReanimatedLogLevel.error }));
  afterAll(() => configureReanimatedLogger({ level: ReanimatedLogLevel.warn }));

  it('shows and reports the first of five photos in Persian', async () => {
    const photos = buildPhotos(5);
    const { api } = await openScreen('Place', {
      reviews: [buildReview({ photos })],
      device: { language: 'fa' },
    });

    await pressLabel('عکس ۱ از ۵');
    expect(await screen.findByText('۱ از ۵')).toBeOnTheScreen();
    expect(screen.getByTestId(`full-photo-${photos[0].id}`)).toBeOnTheScreen();
    await pressLabel('گزارش عکس');
    await pressLabel('دلیل دیگر');
    await pressLabel('ارسال گزارش');

    expect(api.listRequests('post', '/reports')).toMatchObject([
      { body: { targetType: 'photo', targetId: photos[0].id } },
    ]);
  });

  it('reaches the next page of photos without a gesture', async () => {
    const photos = buildPhotos(21);
    const environment = createReviewEnvironment({ place: { photoCount: 21 } });
    environment.api.respond('get', '/places/{id}/photos', ({ params }) =>
      params.cursor ? buildPage(photos.slice(20)) : buildPage(photos.slice(0, 20), 'next'),
    );
    await renderApp(environment, 'PhotoViewer', { placeId, photoId: photos[19].id });
    await waitFor(() => expect(screen.getByLabelText('Next photo')).toBeEnabled());

    await pressLabel('Next photo');

    expect(screen.getByText('21 of 21')).toBeOnTheScreen();
  });

  it('offers Delete instead of Report for the member’s own photo', async () => {
    const photos = buildPhotos(1, { userId: member.id });
    const { api } = await openScreen('Place', { reviews: [buildOwnReview({ photos })] });
    api.respond('delete', '/photos/{id}', undefined);
    await pressLabel('Photo 1 of 1');
    expect(screen.queryByLabelText('Report photo')).toBeNull();

    await pressLabel('Delete photo');
    await pressLabel('Delete');

    expect(await screen.findByText('Photo deleted')).toBeOnTheScreen();
    expect(api.listRequests('delete', '/photos/{id}')[0].params.id).toBe(photos[0].id);
  });

  it('says when the photo no longer exists', async () => {
    const review = buildReview();

    await openScreen(
      'PhotoViewer',
      { reviews: [review] },
      { placeId, reviewId: review.id, photoId: 'deleted' },
    );

    expect(await screen.findByText('This photo is no longer available')).toBeOnTheScreen();
  });
});

describe('My reviews', () => {
  const openOwnReviews = reviews =>
    openScreen('Tabs', { reviews }, { screen: 'Profile', params: { section: 'reviews' } });

  it('has an empty state', async () => {
    await openOwnReviews([]);

    expect(await screen.findByText('You haven’t written a review yet')).toBeOnTheScreen();
  });

  it('shows the reason of a removed review, and no menu', async () => {
    await openOwnReviews([buildOwnReview({ status: 'removed', removalReason: 'Spam' })]);

    expect(await screen.findByText('Reason: Spam')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Options for/)).toBeNull();
  });

  it('shows an offline edit instead of the stored review', async () => {
    const { device } = await openOwnReviews([buildOwnReview()]);
    await pressLabel('Options for your review of Test Place');
    await act(async () => device.update({ isOnline: false }));

    await pressText('Edit');
    await typeText('Your review', 'Even better on the second visit.');
    await pressLabel('Save changes');

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
    expect(screen.getByTestId('review')).toHaveTextContent(/Even better/);
  });
});
