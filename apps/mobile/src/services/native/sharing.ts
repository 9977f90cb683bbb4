import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type { SharingService } from '../device';

export const sharing: SharingService = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareJsonFile(fileName, content) {
    // The system deletes the file: the receiving app may read it after the share sheet closes.
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, content, 'utf8');
    await Share.open({ url: `file://${path}`, type: 'application/json', failOnCancel: false });
  },
  copyText: text => Clipboard.setString(text),
};
