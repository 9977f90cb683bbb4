import { radii } from '@dorobar/shared/theme';
import { useServices } from '../../services';
import { PhotoImage } from '../PhotoImage';

interface LocalPhotoProps {
  fileName: string;
  width: number;
  height: number;
}

/** The thumbnail of a photo that is only on the device. */
export function LocalPhoto({ fileName, width, height }: LocalPhotoProps) {
  const { photos } = useServices();
  return (
    <PhotoImage
      url={photos.getUri(fileName)}
      style={{ width, height, borderRadius: radii.control }}
    />
  );
}
