import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
])('plays %s as the feedback type %s', (kind, expected) => {
  haptics.playFeedback(kind);

  expect(trigger).toHaveBeenLastCalledWith(expected);
});
