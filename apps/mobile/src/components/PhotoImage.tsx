import { createThemedStyles } from '@dorobar/shared/theme';
import { Image, type ImageProps } from 'react-native';
import { useGetPrivateImageQuery } from '../store/endpoints/media';

interface PhotoImageProps extends Omit<ImageProps, 'source'> {
  url: string;
  /** True for a photo of a place that is not approved, which needs the session's token. */
  isPrivate?: boolean;
}

/** A photo from the server, on a placeholder color while it loads. */
export function PhotoImage({ url, isPrivate, style, ...props }: PhotoImageProps) {
  const styles = useStyles();
  const { currentData: privateUri } = useGetPrivateImageQuery(url, { skip: !isPrivate });
  const uri = isPrivate ? privateUri : url;
  return <Image source={uri ? { uri } : undefined} style={[styles.image, style]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  image: { backgroundColor: colors.skeleton },
}));
