import { fireEvent, screen, within } from '@testing-library/react-native';
import { FakeFailure } from '../../../dev/fakes/api';
import {
  buildFeedItem,
  buildLeaderboard,
  buildLeaderboardEntries,
} from '../../../dev/testing/accountFixtures';
import { createTestEnvironment } from '../../../dev/testing/environment';
import {
  buildMember,
  buildNeighborhood,
  buildPage,
  buildPlace,
  buildReview,
  buildUser,
} from '../../../dev/testing/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';

const user = buildUser({ homeNeighborhood: buildNeighborhood({ nameEn: 'Vanak' }) });

async function renderNeighborhood({ feed = buildPage([]), ...options } = {}) {
  const environment = createTestEnvironment(options);
  environment.api.respond('get', '/neighborhoods/{id}/feed', feed);
  await renderApp(environment, 'Tabs', { screen: 'Neighborhood' });
  return environment;
}

describe('the shown neighborhood', () => {
  it('is the member’s home', async () => {
    await renderNeighborhood({ user });

    expect(await screen.findByLabelText('Vanak, change neighborhood')).toBeOnTheScreen();
  });

  it('is the device’s for a visitor', async () => {
    await renderNeighborhood();

    expect(await screen.findByLabelText('Yousef Abad, change neighborhood')).toBeOnTheScreen();
  });

  it('is picked by a visitor without a location', async () => {
    const { api } = await renderNeighborhood({ device: { locationPermission: 'blocked' } });
    api.respond('get', '/neighborhoods', buildPage([buildNeighborhood({ nameEn: 'Tajrish' })]));

    fireEvent.press(await screen.findByText('Choose a neighborhood'));
    fireEvent.press(await screen.findByText('Tajrish'));

    expect(await screen.findByLabelText('Tajrish, change neighborhood')).toBeOnTheScreen();
  });
});

describe('feed', () => {
  it('shows only the day of a check-in', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 15));

    await renderNeighborhood({ feed: buildPage([buildFeedItem({ occurredOn: '2027-01-08' })]) });

    expect(await screen.findByText('Newcomer · Today')).toBeOnTheScreen();
  });

  it('shows markup in a name as text', async () => {
    const author = buildMember({ displayName: '<place/> {{x}}' });
    const item = buildFeedItem({ kind: 'review', author, review: buildReview() });

    await renderNeighborhood({ feed: buildPage([item]) });

    expect(await screen.findByText('<place/> {{x}} reviewed Test Place')).toBeOnTheScreen();
  });

  it('loads the selected filter', async () => {
    const feed = ({ params }) =>
      buildPage([buildFeedItem({ place: buildPlace({ name: `Filter ${params.filter}` }) })]);
    await renderNeighborhood({ feed });

    fireEvent.press(await screen.findByText('Where residents go'));

    expect(await screen.findByText('Filter residents')).toBeOnTheScreen();
  });

  it('loads again after Retry', async () => {
    const { api } = await renderNeighborhood({ feed: new FakeFailure(500) });
    const retryButton = await screen.findByText('Retry');
    api.respond('get', '/neighborhoods/{id}/feed', buildPage([]));

    fireEvent.press(retryButton);

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });
});

describe('leaderboard', () => {
  /** Returns the pinned row. */
  async function renderLeaderboard(overrides, options = { user }) {
    const { api } = await renderNeighborhood(options);
    api.respond('get', '/neighborhoods/{id}/leaderboard', buildLeaderboard(overrides));
    fireEvent.press(await screen.findByText(/^(Leaderboard|جدول امتیازها)$/));
    return screen.findByTestId('own-rank');
  }

  it.each([
    [0, 3],
    [1, 2],
    [2, 1],
    [5, 0],
  ])('lists %i members once each, with %i open podium ranks', async (entryCount, openCount) => {
    await renderLeaderboard({ items: buildLeaderboardEntries(entryCount) });

    expect(screen.queryAllByTestId('leaderboard-entry')).toHaveLength(entryCount);
    expect(screen.queryAllByText('Up for grabs')).toHaveLength(openCount);
  });

  it.each([
    ['persian', '2026-12-22', 'en', 'Dey'],
    ['persian', '2027-03-21', 'fa', 'فروردین'],
    ['gregorian', '2027-01-01', 'en', 'January'],
    ['gregorian', '2027-01-01', 'fa', 'ژانویه'],
  ])('names the %s month of %s in %s', async (calendar, monthStart, language, expected) => {
    await renderLeaderboard({ calendar, monthStart }, { device: { language } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('marks the month’s last day', async () => {
    await renderLeaderboard({ remainingDayCount: 0 });

    expect(screen.getByText('Last day')).toBeOnTheScreen();
  });

  it('pins a rank that is outside the loaded page', async () => {
    const pinnedRow = await renderLeaderboard({
      items: buildLeaderboardEntries(50),
      ownEntry: { rank: 73, points: 2, user },
    });

    expect(within(pinnedRow).getByText('73')).toBeOnTheScreen();
  });

  it.each([
    [1, undefined, 'You’re in the lead'],
    [12, 10, 'One review passes number 11'],
    [12, 11, '11 points to pass number 11'],
  ])('gives rank %i with pointsToNextRank %s a hint', async (rank, pointsToNextRank, expected) => {
    await renderLeaderboard({ ownEntry: { rank, points: 42, user }, pointsToNextRank });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('tells a member without points how to join', async () => {
    expect(await renderLeaderboard({})).toHaveTextContent(/Review or check in here to join/);
  });

  it('leads a visitor from the pinned row to sign-in', async () => {
    await renderLeaderboard({}, {});

    fireEvent.press(screen.getByText('Sign in to see your rank'));

    expect(await screen.findByText('Sign in to Dorobar')).toBeOnTheScreen();
  });
});
