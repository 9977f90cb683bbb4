const { configure } = require('@testing-library/react-native');

require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));

// Timers are fake, so findBy and waitFor advance them: this is simulated time.
configure({ asyncUtilTimeout: 5_000 });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());
