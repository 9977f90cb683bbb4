import { screen } from '@testing-library/react-native';
import { FakeFailure } from '../../../dev/fakes/api';
import { createTestEnvironment } from '../../../dev/testing/environment';
import { buildPage, buildPhoto, buildPlaceDetail, buildUser } from '../../../dev/testing/fixtures';
import { pressLabel, pressText, typeText } from '../../../dev/testing/formEvents';
import { renderApp } from '../../../dev/testing/renderApp';

const owner = buildUser({ role: 'owner' });
const emptyStats = {
  checkInCount: 0,
  previousCheckInCount: 0,
  reviewCount: 0,
  saveCount: 0,
  days: [{ date: '2027-01-08', checkInCount: 0 }],
  unansweredReviewCount: 0,
  unreadMessageCount: 0,
};
const menuItems = [
  { id: 'item-1', name: 'Tea', price: 12_345 },
  { id: 'item-2', name: 'Cake', price: 900_000 },
];

async function openScreen(
  routeName,
  { place: overrides, stats = emptyStats, photos = [], ...options } = {},
) {
  const environment = createTestEnvironment({ user: owner, ...options });
  const place = buildPlaceDetail({ ownerId: owner.id, ...overrides });
  const { api } = environment;
  api.respond('get', '/places/{id}', place);
  api.respond('get', '/places/{id}/photos', buildPage(photos));
  api.respond('get', '/businesses/{id}/stats', stats);
  api.respond('put', '/businesses/{id}', place);
  api.respond('put', '/businesses/{id}/menu', place);
  api.respond('put', '/businesses/{id}/cover', place);
  await renderApp(environment, routeName, { placeId: place.id });
  return environment;
}

describe('Manage business', () => {
  it('asks a visitor to sign in', async () => {
    await openScreen('ManageBusiness', { user: undefined });

    expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  });

  it('denies a member who is not the owner', async () => {
    await openScreen('ManageBusiness', { user: buildUser() });

    expect(await screen.findByText('Only the owner can manage this business')).toBeOnTheScreen();
  });

  it('shows advice instead of a chart and a trend without check-ins', async () => {
    await openScreen('ManageBusiness');

    expect(await screen.findByText(/^No check-ins in this period/)).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
  });

  it('compares check-ins with the previous period', async () => {
    await openScreen('ManageBusiness', {
      stats: { ...emptyStats, checkInCount: 59, previousCheckInCount: 50 },
    });

    expect(await screen.findByText('+18% check-ins')).toBeOnTheScreen();
  });

  it('reloads failed figures on Retry', async () => {
    const { api } = await openScreen('ManageBusiness', { stats: new FakeFailure(500) });
    await screen.findByText('The figures didn’t load.');
    api.respond('get', '/businesses/{id}/stats', { ...emptyStats, saveCount: 3 });

    await pressText('Retry');

    expect(await screen.findByLabelText('Saves: 3')).toBeOnTheScreen();
  });

  it('has no Menu row for a category that is not food', async () => {
    await openScreen('ManageBusiness', { place: { categoryId: 'gym' } });

    await screen.findByText('Opening hours');
    expect(screen.queryByText('Menu')).toBeNull();
  });
});

describe('details and hours', () => {
  it('resubmits a rejected business with its stored hours and phone', async () => {
    const storedFields = {
      hours: [{ weekday: 0, opens: '09:00', closes: '17:00' }],
      phone: '+982155500142',
    };
    const { api } = await openScreen('ManageBusiness', {
      place: { ...storedFields, formattedPhone: '021 5550 0142', status: 'rejected' },
    });
    await pressText('Edit and resubmit');
    await typeText('Business name', 'New Name');

    await pressText('Save and resubmit');

    expect(await screen.findByText('Sent for another review')).toBeOnTheScreen();
    expect(api.listRequests('put', '/businesses/{id}')).toMatchObject([
      { body: { ...storedFields, name: 'New Name' } },
    ]);
  });

  it('asks before discarding an edit', async () => {
    await openScreen('BusinessDetails');
    await typeText('Address', '12 Example Street');

    await pressLabel('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('marks each unset day of a partial week instead of saving it', async () => {
    const { api } = await openScreen('BusinessHours');
    await pressText('24 hours');

    await pressText('Save');

    expect(await screen.findAllByText('Enter the hours, or choose Closed.')).toHaveLength(6);
    expect(api.listRequests('put', '/businesses/{id}')).toEqual([]);
  });
});

describe('menu', () => {
  it('sends unchanged rials after a reorder in the Persian interface', async () => {
    const { api } = await openScreen('BusinessMenu', {
      place: { menuItems },
      user: { ...owner, language: 'fa' },
      device: { language: 'fa' },
    });
    await pressLabel(/بالا بردن .*Cake/);

    await pressText('ذخیره');

    expect(api.listRequests('put', '/businesses/{id}/menu')).toMatchObject([
      { body: { menuItems: [{ price: 900_000 }, { price: 12_345 }] } },
    ]);
  });

  it('expands the first invalid item on Save', async () => {
    await openScreen('BusinessMenu', { place: { menuItems } });
    await pressText('Tea');
    await typeText('Price (rial)', 'free');
    await pressText('Done');

    await pressText('Save');

    expect(await screen.findByText(/^Enter the price in digits/)).toBeOnTheScreen();
  });

  it('keeps the edit when the save fails', async () => {
    const { api } = await openScreen('BusinessMenu', { place: { menuItems } });
    api.respond('put', '/businesses/{id}/menu', new FakeFailure(0));
    await pressText('Tea');
    await typeText('Item name', 'Green tea');

    await pressText('Save');

    expect(await screen.findByText(/^We can’t reach Dorobar/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Green tea');
  });
});

describe('photos', () => {
  const photos = [buildPhoto({ userId: owner.id }), buildPhoto({ reviewId: 'review-1' })];

  it('sets the selected photo as the cover', async () => {
    const { api } = await openScreen('BusinessPhotos', { photos });
    await pressLabel('Photo 2');

    await pressText('Use as cover');

    expect(api.listRequests('put', '/businesses/{id}/cover')).toMatchObject([
      { body: { photoId: photos[1].id } },
    ]);
  });

  it('does not offer to delete the photo of a reviewer', async () => {
    await openScreen('BusinessPhotos', { photos });

    await pressLabel('Photo 2');

    expect(screen.getByText('View photo')).toBeOnTheScreen();
    expect(screen.queryByText('Delete photo')).toBeNull();
  });

  it('deletes an own photo after confirmation', async () => {
    const { api } = await openScreen('BusinessPhotos', { photos });
    api.respond('delete', '/photos/{id}', undefined);
    await pressLabel('Cover');
    await pressText('Delete photo');

    await pressText('Delete');

    expect(api.listRequests('delete', '/photos/{id}')).toMatchObject([
      { params: { id: photos[0].id } },
    ]);
  });

  it('shows why an upload was refused', async () => {
    const { api } = await openScreen('BusinessPhotos');
    api.respond('post', '/photos', new FakeFailure(422, { message: 'Too many photos.' }));
    await pressText('Add photos');

    await pressText('Choose from library');

    expect(await screen.findByText('Too many photos.')).toBeOnTheScreen();
  });
});
