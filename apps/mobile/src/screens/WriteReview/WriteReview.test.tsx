import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { FakeFailure } from '../../../dev/fakes/api';
import { buildPhoto, buildUser } from '../../../dev/testing/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  buildOwnReview,
  createReviewEnvironment,
  member,
  placeId,
  pressLabel,
  pressText,
} from '../../../dev/testing/reviewEnvironment';

const TEXT = 'Crisp tahchin and warm bread.';
const EDITED_TEXT = 'Even better on the second visit.';

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const setOnline = ({ device }, isOnline) => act(async () => device.update({ isOnline }));
const getReviewRow = () => within(screen.getByTestId('review'));

async function openForm(options) {
  const environment = createReviewEnvironment(options);
  await renderApp(environment, 'WriteReview', { placeId });
  return environment;
}

async function typeText(text) {
  const input = await screen.findByLabelText('Your review');
  await act(async () => fireEvent.changeText(input, text));
}

async function addPhoto() {
  await pressLabel('Add photos');
  await pressText('Choose from library');
}

async function fillForm({ photoCount = 0 } = {}) {
  await typeText(TEXT);
  await pressLabel('4 out of 5 stars');
  for (let index = 0; index < photoCount; index++) {
    await addPhoto();
  }
}

async function postOffline(environment, options) {
  await fillForm(options);
  await setOnline(environment, false);
  await pressLabel('Post review');
}

describe('the form', () => {
  it('refuses a missing rating and a short text', async () => {
    const { api } = await openForm();

    await typeText('Too short');
    await pressLabel('Post review');

    expect(screen.getByText('Choose a rating.')).toBeOnTheScreen();
    expect(screen.getByText('Use at least 20 characters.')).toBeOnTheScreen();
    expect(api.listRequests('post', '/reviews')).toEqual([]);
  });

  it('answers a rating with a word and haptic feedback', async () => {
    const { device } = await openForm();

    await pressLabel('4 out of 5 stars');

    expect(screen.getByText('Very good')).toBeOnTheScreen();
    expect(device.listEvents('haptics')).toEqual(['selection']);
  });

  it('previews the points of the review and its photos', async () => {
    await openForm();

    await fillForm({ photoCount: 2 });

    expect(screen.getByText('+20 points')).toBeOnTheScreen();
  });

  it('counts stored photos toward the limit of five', async () => {
    await openForm({ reviews: [buildOwnReview({ photos: [1, 2, 3, 4].map(() => buildPhoto()) })] });

    await addPhoto();

    expect(screen.getByText('5 of 5')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add photos')).toBeNull();
  });

  it('deletes the file of a removed photo', async () => {
    const { services } = await openForm();
    await addPhoto();

    await pressLabel('Remove photo');

    expect(services.photos.storedFileNames.size).toBe(0);
  });

  it('tells the owner why there is no form', async () => {
    await openForm({ place: { ownerId: member.id } });

    expect(await screen.findByText('This is your business')).toBeOnTheScreen();
  });

  it('tells the author of a removed review the reason', async () => {
    await openForm({ reviews: [buildOwnReview({ status: 'removed', removalReason: 'Spam' })] });

    expect(await screen.findByText('Reason: Spam')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your review')).toBeNull();
  });
});

describe('a draft', () => {
  async function saveDraftAndQuit() {
    const { storage } = await openForm();
    await fillForm({ photoCount: 1 });
    await advanceTime(1_000);
    screen.unmount();
    return storage;
  }

  it('is restored after a restart', async () => {
    await openForm({ storage: await saveDraftAndQuit() });

    expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Very good')).toBeOnTheScreen();
    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  });

  it('is not shown to another account', async () => {
    await openForm({ storage: await saveDraftAndQuit(), user: buildUser() });

    expect(await screen.findByLabelText('Your review')).toHaveDisplayValue('');
  });

  it('is discarded with its photo files', async () => {
    const environment = createReviewEnvironment();
    await renderApp(environment, 'Place', { placeId });
    await pressLabel('Write a review');
    await fillForm({ photoCount: 1 });

    await pressLabel('Discard draft');
    await pressLabel('Discard');
    await pressLabel('Write a review');

    expect(await screen.findByLabelText('Your review')).toHaveDisplayValue('');
    expect(environment.services.photos.storedFileNames.size).toBe(0);
  });
});

describe('posting', () => {
  it('shows the points of the review and its photos once they are stored', async () => {
    await openForm();
    await fillForm({ photoCount: 2 });

    await pressLabel('Post review');
    await screen.findByLabelText('Photo 2 of 2');

    expect(screen.getByText('Review posted')).toBeOnTheScreen();
    expect(screen.getByText('+20 points')).toBeOnTheScreen();
  });

  it('tells an offline member that the review is queued', async () => {
    await postOffline(await openForm());

    expect(screen.getByText(/^Review queued/)).toBeOnTheScreen();
    expect(getReviewRow().getByText('Queued')).toBeOnTheScreen();
  });

  it('shows the stored review once, before the list is fetched again', async () => {
    const environment = createReviewEnvironment();
    await renderApp(environment, 'Place', { placeId });
    await pressLabel('Write a review');
    await fillForm();
    environment.api.respond('get', '/places/{id}/reviews', () => new Promise(() => undefined));

    await pressLabel('Post review');
    await screen.findByText('Review posted');

    expect(screen.queryByText('Sending')).toBeNull();
    expect(screen.getAllByText(TEXT)).toHaveLength(1);
  });

  it('keeps the text and photos of a refused review for editing', async () => {
    const { api } = await openForm();
    api.respond('post', '/reviews', new FakeFailure(422, { message: 'Not allowed.' }));
    await fillForm({ photoCount: 1 });
    await pressLabel('Post review');
    await screen.findByText('Not allowed.');

    await pressLabel('Edit');

    expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  });

  it('deletes the photo files of a discarded queued review', async () => {
    const environment = await openForm();
    await postOffline(environment, { photoCount: 1 });

    await pressLabel('Discard');
    await pressLabel('Discard');

    expect(screen.queryByText(TEXT)).toBeNull();
    expect(environment.services.photos.storedFileNames.size).toBe(0);
  });
});

describe('a second attempt', () => {
  it('edits the stored review', async () => {
    const review = buildOwnReview();
    const { api } = await openForm({ reviews: [review] });
    await screen.findByDisplayValue(review.text);

    await typeText(EDITED_TEXT);
    await pressLabel('Save changes');
    await screen.findByText('Review updated');

    expect(api.listRequests('put', '/reviews/{id}')).toMatchObject([
      { params: { id: review.id }, body: { rating: 4, text: EDITED_TEXT } },
    ]);
  });

  it('opens the edit right after sign-in', async () => {
    const review = buildOwnReview();
    const environment = createReviewEnvironment({ user: undefined, reviews: [review] });
    environment.api.respond('post', '/auth/request', undefined);
    environment.api.respond('post', '/auth/verify', { token: 'token', user: member });
    await renderApp(environment, 'Place', { placeId });

    await pressLabel('Write a review');
    fireEvent.changeText(await screen.findByLabelText('Email'), member.email);
    await pressLabel('Send code');
    fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123456');

    expect(await screen.findByDisplayValue(review.text)).toBeOnTheScreen();
  });

  it('replaces a queued review and keeps its photos', async () => {
    const environment = await openForm();
    await postOffline(environment, { photoCount: 1 });

    await pressLabel('Edit');
    await typeText(EDITED_TEXT);
    await pressLabel('Save changes');
    await setOnline(environment, true);
    await screen.findByLabelText('Photo 1 of 1');

    expect(environment.reviews).toMatchObject([{ text: EDITED_TEXT, photos: [{ placeId }] }]);
  });

  it('opens the edit with the new text after review_exists', async () => {
    const { api, reviews } = await openForm();
    await fillForm();
    const review = buildOwnReview();
    reviews.push(review);
    api.respond(
      'post',
      '/reviews',
      new FakeFailure(409, { code: 'review_exists', reviewId: review.id }),
    );

    await pressLabel('Post review');
    await screen.findByText(/^You’ve already reviewed this place/);
    await pressLabel('Save changes');
    await screen.findByText('Review updated');

    expect(reviews).toMatchObject([{ id: review.id, text: TEXT }]);
  });
});

describe('a failed photo', () => {
  async function postWithSecondPhotoFailing(failure) {
    const environment = await openForm();
    const { api, storePhoto } = environment;
    api.respond('post', '/photos', () =>
      api.listRequests('post', '/photos').length === 1 ? storePhoto() : failure,
    );
    await fillForm({ photoCount: 2 });
    await pressLabel('Post review');
    await advanceTime(30_000);
    return environment;
  }

  it('offers Retry beside its visible review after the first attempt and 3 retries', async () => {
    const { api } = await postWithSecondPhotoFailing(new FakeFailure(503));

    expect(api.listRequests('post', '/photos')).toHaveLength(1 + 4);
    expect(getReviewRow().getByText(TEXT)).toBeOnTheScreen();
    expect(getReviewRow().getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
    expect(getReviewRow().getByLabelText('Retry photo upload')).toBeOnTheScreen();
  });

  it('is uploaded by Retry', async () => {
    const { api, storePhoto } = await postWithSecondPhotoFailing(new FakeFailure(503));
    api.respond('post', '/photos', storePhoto);

    await pressLabel('Retry photo upload');

    expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Retry photo upload')).toBeNull();
  });

  it('shows why its file was refused and keeps the review', async () => {
    const message = 'This photo is damaged or incomplete.';

    await postWithSecondPhotoFailing(new FakeFailure(400, { message }));

    expect(getReviewRow().getByText(message)).toBeOnTheScreen();
    expect(getReviewRow().getByText(TEXT)).toBeOnTheScreen();
  });

  it('is discarded when its review is deleted', async () => {
    const { services } = await postWithSecondPhotoFailing(new FakeFailure(400));

    await pressLabel('Options for the review by Dara');
    await pressText('Delete');
    await pressLabel('Delete');

    await waitFor(() => expect(services.photos.storedFileNames.size).toBe(0));
  });
});
