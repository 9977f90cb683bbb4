import { fireEvent, screen } from '@testing-library/react-native';
import { FakeFailure } from '../../../dev/fakes/api';
import { buildDiaryEntry } from '../../../dev/testing/accountFixtures';
import { createTestEnvironment } from '../../../dev/testing/environment';
import { buildPage, buildPlace, buildUser } from '../../../dev/testing/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';

const user = buildUser({ points: 386, level: 'insider' });

const openProfile = environment => renderApp(environment, 'Tabs', { screen: 'Profile' });

async function renderDiary(entries) {
  jest.setSystemTime(new Date(2027, 0, 8, 15));
  const environment = createTestEnvironment({ user });
  environment.api.respond('get', '/me/checkins', buildPage(entries));
  environment.api.respond('get', '/me/stats', {
    rank: 12,
    visitedPlaceCount: 57,
    levelPoints: 150,
    nextLevel: 'localExpert',
    nextLevelPoints: 500,
  });
  await openProfile(environment);
  await screen.findByText('#12');
  return environment;
}

async function openEntryMenu() {
  fireEvent.press(await screen.findByLabelText('Options for Test Place'));
}

it('lets a visitor open Settings', async () => {
  await openProfile(createTestEnvironment());

  fireEvent.press(screen.getByLabelText('Settings'));

  expect(await screen.findByText('Language')).toBeOnTheScreen();
});

it('offers to continue an unfinished set-up', async () => {
  await openProfile(createTestEnvironment({ user: buildUser({ acceptsRules: false }) }));

  fireEvent.press(await screen.findByText('Continue'));

  expect(await screen.findByText('Welcome, neighbor')).toBeOnTheScreen();
});

it('shows the points that remain to the next level', async () => {
  await renderDiary([]);

  expect(screen.getByTestId('profile-points')).toHaveTextContent('386');
  expect(screen.getByText('114 points to Local expert')).toBeOnTheScreen();
});

it('opens the section that the route names', async () => {
  const environment = createTestEnvironment({ user });
  environment.api.respond('get', '/me/reviews', buildPage([]));

  await renderApp(environment, 'Tabs', { screen: 'Profile', params: { section: 'reviews' } });

  expect(await screen.findByText('You haven’t written a review yet')).toBeOnTheScreen();
});

describe('diary', () => {
  it('shows one heading per day', async () => {
    await renderDiary(
      ['2027-01-08', '2027-01-08', '2027-01-04'].map(visitedOn => buildDiaryEntry({ visitedOn })),
    );

    expect(await screen.findAllByText('Today')).toHaveLength(1);
    expect(screen.getAllByText('Monday, 4 January')).toHaveLength(1);
  });

  it('offers Review only for an unrated place that the member does not own', async () => {
    await renderDiary([
      buildDiaryEntry(),
      buildDiaryEntry({ rating: 4 }),
      buildDiaryEntry({ userId: user.id, place: buildPlace({ ownerId: user.id }) }),
    ]);

    expect(await screen.findAllByText('Review')).toHaveLength(1);
    expect(screen.getByLabelText('4 out of 5 stars')).toBeOnTheScreen();
  });

  it('is readable after an offline restart', async () => {
    const { storage } = await renderDiary([buildDiaryEntry()]);
    await screen.findByText('Test Place');
    screen.unmount();

    await openProfile(createTestEnvironment({ storage, device: { isOnline: false } }));

    expect(await screen.findByText('Test Place')).toBeOnTheScreen();
  });

  it('hides a shared entry from the feed', async () => {
    const entry = buildDiaryEntry({ isShared: true });
    const { api } = await renderDiary([entry]);
    api.respond('patch', '/checkins/{id}', { ...entry, isShared: false });

    await openEntryMenu();
    fireEvent.press(await screen.findByText('Hide from the feed'));

    await screen.findByText('Hidden from the feed.');
    expect(api.listRequests('patch', '/checkins/{id}')).toMatchObject([
      { params: { id: entry.id }, body: { isShared: false } },
    ]);
  });

  it('does not offer to share an entry that is always private', async () => {
    await renderDiary([buildDiaryEntry({ isShareable: false })]);

    await openEntryMenu();

    await screen.findByText('Delete');
    expect(screen.queryByText('Share in the feed')).not.toBeOnTheScreen();
  });

  describe('deletion', () => {
    async function deleteEntry() {
      await openEntryMenu();
      fireEvent.press(await screen.findByText('Delete'));
      fireEvent.press(await screen.findByText('Delete check-in'));
    }

    it('removes the entry after a confirmation', async () => {
      const { api } = await renderDiary([buildDiaryEntry()]);
      api.respond('delete', '/checkins/{id}', () =>
        api.respond('get', '/me/checkins', buildPage([])),
      );

      await deleteEntry();

      expect(await screen.findByText('Check in to start your diary.')).toBeOnTheScreen();
    });

    it('shows a failure and keeps the entry', async () => {
      const { api } = await renderDiary([buildDiaryEntry()]);
      api.respond('delete', '/checkins/{id}', new FakeFailure(0));

      await deleteEntry();

      expect(await screen.findByText(/can’t reach Dorobar/)).toBeOnTheScreen();
      expect(screen.getByTestId('diary-entry')).toBeOnTheScreen();
    });
  });
});
