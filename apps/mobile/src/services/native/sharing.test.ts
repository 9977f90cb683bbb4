import { writeFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('does not treat a dismissed share sheet as a failure', async () => {
  Share.open.mockImplementationOnce(async ({ failOnCancel = true }) =>
    failOnCancel ? Promise.reject(new Error('User did not share')) : { dismissedAction: true },
  );

  await expect(sharing.shareText('Narenj Kitchen')).resolves.toBeUndefined();
});

it('shares JSON as a named file', async () => {
  await sharing.shareJsonFile('export.json', '{"name":"آرش"}');

  expect(writeFile).toHaveBeenCalledWith('/cache/export.json', '{"name":"آرش"}', 'utf8');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/export.json', type: 'application/json' }),
  );
});

it('rejects without a share sheet when the file cannot be written', async () => {
  writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(sharing.shareJsonFile('export.json', '{}')).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});

it('copies text to the clipboard', () => {
  sharing.copyText('18 Fathi Shaghaghi St');

  expect(Clipboard.setString).toHaveBeenCalledWith('18 Fathi Shaghaghi St');
});
