import { MAX_PHOTO_EDGE_PIXELS, type PhotoService } from '../../src/services/photos';
import type { FakeDevice } from '../fakes/device';

/** Selects photos with the browser's file dialog and keeps them in Cache Storage across reloads. */
export async function createPreviewPhotoService(device: FakeDevice): Promise<PhotoService> {
  const cache = await caches.open('photos');
  const photos = new Map<string, { blob: Blob; uri: string }>();
  const addPhoto = (fileName: string, blob: Blob) =>
    photos.set(fileName, { blob, uri: URL.createObjectURL(blob) });

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) {
      addPhoto(new URL(request.url).pathname.slice(1), await response.blob());
    }
  }

  async function storePhoto(file: File) {
    const fileName = `${crypto.randomUUID()}.jpg`;
    const blob = await resizePhoto(file);
    await cache.put(`/${fileName}`, new Response(blob));
    addPhoto(fileName, blob);
    return fileName;
  }

  return {
    async selectPhotos(_source, maxCount) {
      if (!device.getState().isPhotoAccessAllowed) {
        return { status: 'denied' };
      }
      const files = await openFileDialog(maxCount);
      return Promise.all(files.map(storePhoto)).then(
        fileNames => ({ status: 'selected', fileNames }),
        () => ({ status: 'failed' }),
      );
    },
    getUri: fileName => photos.get(fileName)?.uri ?? '',
    appendToForm: (form, fileName) => form.append('file', photos.get(fileName)?.blob ?? new Blob()),
    async deletePhoto(fileName) {
      photos.delete(fileName);
      await cache.delete(`/${fileName}`);
    },
  };
}

function openFileDialog(maxCount: number): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/jpeg,image/png',
    multiple: maxCount > 1,
  });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])].slice(0, maxCount));
    input.click();
  });
}

async function resizePhoto(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}
