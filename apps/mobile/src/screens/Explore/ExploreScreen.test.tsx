import { SEARCH_DEBOUNCE_MS } from '@dorobar/shared/forms';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { FakeFailure } from '../../../dev/fakes/api';
import { createDeferredResponse } from '../../../dev/testing/deferredResponse';
import { createTestEnvironment } from '../../../dev/testing/environment';
import { buildPage, buildPlace } from '../../../dev/testing/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { PlaceRatingLine } from '../../components/PlaceRatingLine';
import { navigationRef } from '../../navigation/navigationRef';

// Every render of a row renders this child, so its calls count the row renders.
jest.mock('../../components/PlaceRatingLine', () => ({ PlaceRatingLine: jest.fn(() => null) }));

function buildResult(name, overrides = {}) {
  const place = buildPlace({ name, distanceMeters: 320 });
  return { ...buildPage([place]), radiusMeters: 3_000, ...overrides };
}

const respondWithNoPlaces = ({ params }) => ({
  ...buildPage([]),
  radiusMeters: params.radius ?? 10_000,
});

const getSearchField = () => screen.getByLabelText('Search places, dishes, services');
const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function searchFor(text) {
  fireEvent.changeText(getSearchField(), text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

/** Opens Explore on one nearby place. responder answers every later search. */
async function openExplore(responder = buildResult('Match')) {
  const environment = createTestEnvironment();
  const { api } = environment;
  api.respond('get', '/places', buildResult('Nearby Cafe'));
  api.respond(
    'get',
    '/popular-places',
    buildPage([{ ...buildPlace({ name: 'Busy Cafe' }), activityCount: 42 }]),
  );
  await renderApp(environment);
  await screen.findByText('Nearby Cafe');
  await screen.findByText('42 visits this week');
  api.respond('get', '/places', responder);
  const listSearches = () =>
    api
      .listRequests('get', '/places')
      .slice(1)
      .map(({ params }) => params);
  return { ...environment, listSearches };
}

describe('search', () => {
  it('sends one request when typing pauses', async () => {
    const { listSearches } = await openExplore();

    fireEvent.changeText(getSearchField(), 'k');
    await advanceTime(SEARCH_DEBOUNCE_MS - 50);
    await searchFor('kebab ');

    await screen.findByText('Match');
    expect(listSearches()).toMatchObject([{ q: 'kebab' }]);
  });

  it('keeps the previous rows with a progress indicator while loading', async () => {
    await openExplore(() => new Promise(() => undefined));

    await searchFor('kebab');

    expect(await screen.findByLabelText('Updating results')).toBeOnTheScreen();
    expect(screen.getByText('Nearby Cafe')).toBeOnTheScreen();
  });

  it('re-renders no row while typing', async () => {
    await openExplore(() => new Promise(() => undefined));
    expect(PlaceRatingLine).toHaveBeenCalled();
    PlaceRatingLine.mockClear();

    fireEvent(getSearchField(), 'focus');
    await searchFor('k');
    await searchFor('ke');

    expect(PlaceRatingLine).not.toHaveBeenCalled();
  });

  it('ignores a slow response to an earlier query', async () => {
    const slowResponse = createDeferredResponse();
    await openExplore(({ params }) =>
      params.q === 'ke' ? slowResponse.promise : buildResult('Newer'),
    );
    await searchFor('ke');
    await searchFor('kebab');
    await screen.findByText('Newer');

    slowResponse.resolve(buildResult('Earlier'));
    await advanceTime(SEARCH_DEBOUNCE_MS);

    expect(screen.getByText('Newer')).toBeOnTheScreen();
    expect(screen.queryByText('Earlier')).not.toBeOnTheScreen();
  });

  it('says which spelling it searched for', async () => {
    await openExplore(buildResult('Match', { correctedQuery: 'kebab' }));

    await searchFor('kebsb');

    expect(await screen.findByText('Showing results for “kebab”')).toBeOnTheScreen();
  });

  it('notes that the radius was expanded', async () => {
    await openExplore(buildResult('Match', { radiusMeters: 10_000 }));

    await searchFor('kebab');

    expect(await screen.findByText('Including places up to 10 km away')).toBeOnTheScreen();
  });

  it('appends the next page at the end of the list', async () => {
    await openExplore(({ params }) =>
      params.cursor === 'next'
        ? buildResult('Second')
        : buildResult('First', { nextCursor: 'next' }),
    );
    await searchFor('kebab');

    fireEvent(await screen.findByText('First'), 'endReached');

    expect(await screen.findByText('Second')).toBeOnTheScreen();
    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  it('shows the timeout message after 15 seconds', async () => {
    const environment = createTestEnvironment();
    environment.services.server.adapter = config =>
      new Promise((_resolve, reject) =>
        setTimeout(
          () => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT, config)),
          config.timeout,
        ),
      );
    await renderApp(environment);
    await screen.findByText('Nearby');

    await advanceTime(14_000);
    expect(screen.queryByText(/taking too long/)).not.toBeOnTheScreen();
    await advanceTime(1_100);

    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  });

  it('retries a failed search', async () => {
    const { api } = await openExplore(new FakeFailure(503));
    await searchFor('kebab');
    const retryButton = await screen.findByText('Retry');

    api.respond('get', '/places', buildResult('Match'));
    fireEvent.press(retryButton);

    expect(await screen.findByText('Match')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it.each([
    ['Gym', { category: 'gym' }],
    ['Open now', { openNow: true }],
  ])('applies the %s chip in place of the popular strip', async (label, expected) => {
    const { listSearches } = await openExplore();

    fireEvent.press(screen.getByLabelText(label));

    await screen.findByText('Match');
    expect(listSearches()).toMatchObject([expected]);
    expect(screen.queryByText('Busy Cafe')).not.toBeOnTheScreen();
  });

  it('widens an empty search to 50 km', async () => {
    await openExplore(respondWithNoPlaces);
    await searchFor('climbing');
    await screen.findByText('No places within 10 km');

    fireEvent.press(screen.getByText('Search a wider area'));

    expect(await screen.findByText('No places within 50 km')).toBeOnTheScreen();
    expect(screen.getByText('Choose another area')).toBeOnTheScreen();
  });

  it('returns to the default radius for the next query', async () => {
    await openExplore(respondWithNoPlaces);
    await searchFor('climbing');
    fireEvent.press(await screen.findByText('Search a wider area'));
    await screen.findByText('No places within 50 km');

    await searchFor('rowing');

    expect(await screen.findByText('No places within 10 km')).toBeOnTheScreen();
  });

  it('clears the text and the chips with Clear filters', async () => {
    await openExplore(respondWithNoPlaces);
    fireEvent.press(screen.getByLabelText('Gym'));
    await searchFor('climbing');

    fireEvent.press(await screen.findByText('Clear filters'));

    expect(await screen.findByText('Nearby Cafe')).toBeOnTheScreen();
    expect(getSearchField()).toHaveDisplayValue('');
  });
});

describe('recents', () => {
  async function submitSearches(...texts) {
    for (const text of texts) {
      await searchFor(text);
      fireEvent(getSearchField(), 'submitEditing');
    }
    await searchFor('');
  }

  it('lists a repeated search once', async () => {
    await openExplore();

    await submitSearches('kebab', 'Kebab');

    expect(screen.getAllByText(/kebab/i)).toHaveLength(1);
  });

  it('clears the recent searches', async () => {
    await openExplore();
    await submitSearches('kebab');

    fireEvent.press(screen.getByText('Clear'));

    await screen.findByText('Nearby Cafe');
    expect(screen.queryByText('kebab')).not.toBeOnTheScreen();
  });

  it('lists a viewed place without its stale distance', async () => {
    await openExplore();
    await act(async () => fireEvent.press(screen.getByText('Nearby Cafe')));
    await act(async () => navigationRef.goBack());

    fireEvent(getSearchField(), 'focus');

    await screen.findByText('Recently viewed');
    expect(screen.getByText('Nearby Cafe')).toBeOnTheScreen();
    expect(screen.queryByText(/320 m/)).not.toBeOnTheScreen();
  });
});

describe('the last list', () => {
  async function prepareRestart(device) {
    const { storage } = await openExplore();
    await searchFor('kebab');
    await screen.findByText('Match');
    screen.unmount();
    return createTestEnvironment({ storage, device });
  }

  it.each(['available', 'timeout'])(
    'is shown on an offline start with locationSignal %s',
    async locationSignal => {
      const environment = await prepareRestart({ isOnline: false, locationSignal });

      await renderApp(environment);

      await waitFor(() => expect(screen.getByText('Nearby Cafe')).toBeOnTheScreen());
      expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
      expect(screen.queryByText('320 m')).not.toBeOnTheScreen();
    },
  );

  it('is not shown as the result of a query', async () => {
    await renderApp(await prepareRestart({ isOnline: false }));
    await screen.findByText('Nearby Cafe');

    await searchFor('pizza');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText('Nearby Cafe')).not.toBeOnTheScreen();
  });

  it('is replaced when the connection returns', async () => {
    const environment = await prepareRestart({ isOnline: false });
    environment.api.respond('get', '/places', buildResult('Current Cafe'));
    await renderApp(environment);
    await screen.findByText('Nearby Cafe');

    act(() => environment.device.update({ isOnline: true }));

    expect(await screen.findByText('Current Cafe')).toBeOnTheScreen();
  });

  it('is shown with Retry while the server is unreachable', async () => {
    const environment = await prepareRestart();
    environment.api.respond('get', '/places', new FakeFailure(0));

    await renderApp(environment);

    expect(await screen.findByText('Nearby Cafe')).toBeOnTheScreen();
    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });
});
