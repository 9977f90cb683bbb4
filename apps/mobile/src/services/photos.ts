export const MAX_PHOTO_EDGE_PIXELS = 1600;

export type PhotoSource = 'library' | 'camera';

/** fileNames is empty when the user cancels. */
export type PhotoSelection =
  { status: 'selected'; fileNames: string[] } | { status: 'denied' | 'failed' };

/** Photos are JPEGs resized to MAX_PHOTO_EDGE_PIXELS, in durable app storage, identified by a relative file name. */
export interface PhotoService {
  selectPhotos(source: PhotoSource, maxCount: number): Promise<PhotoSelection>;
  /** The URI for an Image. It can change between launches, so store only fileName. */
  getUri(fileName: string): string;
  /** Adds the photo as the form's "file" part, whose shape differs by platform. */
  appendToForm(form: FormData, fileName: string): void;
  /** Never rejects; a missing file is ignored. */
  deletePhoto(fileName: string): Promise<void>;
}
