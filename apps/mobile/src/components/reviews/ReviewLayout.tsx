import { IconButton, Stars } from '@dorobar/shared/components';
import { createThemedStyles, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePrompts, type PromptAction } from '../PromptProvider';
import { CollapsibleText } from './CollapsibleText';

interface ReviewLayoutProps {
  /** The author, or the place in the member's own list. */
  heading: ReactNode;
  menu?: { label: string; actions: PromptAction[] };
  rating: number;
  /** Shown beside the stars. */
  details: ReactNode;
  text: string;
  children?: ReactNode;
}

/** Shared by stored and queued reviews, so that nothing moves when one becomes the other. */
export function ReviewLayout({
  heading,
  menu,
  rating,
  details,
  text,
  children,
}: ReviewLayoutProps) {
  const styles = useStyles();
  const { showActions } = usePrompts();
  return (
    <View testID="review" style={styles.review}>
      <View style={styles.header}>
        <View style={styles.heading}>{heading}</View>
        {menu && (
          <View style={styles.menu}>
            <IconButton
              icon={faEllipsis}
              color="textMuted"
              label={menu.label}
              onPress={() => showActions({ actions: menu.actions })}
            />
          </View>
        )}
      </View>
      <View style={styles.rating}>
        <Stars rating={rating} />
        {details}
      </View>
      <CollapsibleText text={text} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  review: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 16,
    backgroundColor: colors.background,
  },
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
  menu: { marginEnd: -10 },
  rating: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    marginBottom: -2,
  },
}));
