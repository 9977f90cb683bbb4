import ImageResizer from '@bam.tech/react-native-image-resizer';
import { DocumentDirectoryPath, mkdir, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import { MAX_PHOTO_EDGE_PIXELS } from '../photos';

const JPEG_QUALITY_PERCENT = 85;
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

export function getPhotoUri(fileName: string): string {
  return `file://${PHOTO_DIRECTORY}/${fileName}`;
}

export function deletePhoto(fileName: string): Promise<void> {
  return unlink(getPhotoUri(fileName)).catch(() => undefined);
}

/** Stores all of the photos or none, and returns their file names in the order of sourceUris. */
export async function storePhotos(sourceUris: string[]): Promise<string[]> {
  const fileNames: string[] = [];
  try {
    await mkdir(PHOTO_DIRECTORY);
    // Sequential, since each decoded photo takes tens of megabytes of memory.
    for (const sourceUri of sourceUris) {
      const fileName = `${createUuid()}.jpg`;
      const { path } = await encodeJpeg(sourceUri);
      await moveFile(path, getPhotoUri(fileName));
      fileNames.push(fileName);
    }
    return fileNames;
  } catch (error) {
    await Promise.all(fileNames.map(deletePhoto));
    throw error;
  }
}

/** Small photos are encoded too, which converts HEIC and drops the GPS position. */
function encodeJpeg(sourceUri: string) {
  return ImageResizer.createResizedImage(
    sourceUri,
    MAX_PHOTO_EDGE_PIXELS,
    MAX_PHOTO_EDGE_PIXELS,
    'JPEG',
    JPEG_QUALITY_PERCENT,
    0, // rotation
    null, // outputPath: the cache directory
    false, // keepMeta
    { mode: 'contain', onlyScaleDown: true },
  );
}
