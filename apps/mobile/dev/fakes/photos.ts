import type { PhotoService } from '../../src/services/photos';
import type { FakeDevice } from './device';

/** Each selection yields one new photo. storedFileNames holds those that are not deleted. */
export function createFakePhotoService(
  device: FakeDevice,
): PhotoService & { storedFileNames: Set<string> } {
  const storedFileNames = new Set<string>();
  let selectionCount = 0;
  return {
    storedFileNames,
    async selectPhotos() {
      if (!device.getState().isPhotoAccessAllowed) {
        return { status: 'denied' };
      }
      const fileName = `photo-${++selectionCount}.jpg`;
      storedFileNames.add(fileName);
      return { status: 'selected', fileNames: [fileName] };
    },
    getUri: fileName => `file:///photos/${fileName}`,
    appendToForm: (form, fileName) => form.append('file', fileName),
    deletePhoto: async fileName => void storedFileNames.delete(fileName),
  };
}
