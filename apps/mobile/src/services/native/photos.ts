import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { AppServices } from '..';
import type { PhotoService } from '../photos';
import { deletePhoto, getPhotoUri, storePhotos } from './photoFiles';

export function createPhotoService(platform: AppServices['platform']): PhotoService {
  /** Android's camera app needs no permission. Without it, iOS shows a black viewfinder. */
  async function capturePhoto(): Promise<ImagePickerResponse> {
    if (platform === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== 'granted') {
      return { errorCode: 'permission' };
    }
    return launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
  }

  return {
    async selectPhotos(source, maxCount) {
      const { errorCode, assets = [] } = await (source === 'camera'
        ? capturePhoto()
        : openLibrary(maxCount));
      if (errorCode) {
        return { status: errorCode === 'permission' ? 'denied' : 'failed' };
      }
      // Before Android 13, the picker does not enforce selectionLimit.
      const sourceUris = assets.flatMap(asset => asset.uri ?? []).slice(0, maxCount);
      try {
        return { status: 'selected', fileNames: await storePhotos(sourceUris) };
      } catch {
        return { status: 'failed' };
      }
    },
    getUri: getPhotoUri,
    appendToForm: (form, fileName) =>
      form.append('file', { uri: getPhotoUri(fileName), name: fileName, type: 'image/jpeg' }),
    deletePhoto,
  };
}

/** The system picker needs no permission, and returns copies in the app's cache directory. */
function openLibrary(selectionLimit: number) {
  return launchImageLibrary({ mediaType: 'photo', selectionLimit, presentationStyle: 'pageSheet' });
}
