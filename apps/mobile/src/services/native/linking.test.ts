import { Linking } from 'react-native';
import { linking } from './linking';

it('opens a scheme that the native projects do not declare', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await linking.openUrl('ride://request');

  expect(Linking.openURL).toHaveBeenCalledWith('ride://request');
});

it('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expect(linking.openUrl('uber://riderequest')).rejects.toThrow('No Activity found');
});
