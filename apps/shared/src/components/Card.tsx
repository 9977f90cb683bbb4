import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii } from '../theme';

interface CardProps extends ViewProps {
  /** Leaves out the padding, for a card of rows that have their own. */
  isList?: boolean;
}

export function Card({ isList, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, !isList && styles.padded, style]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.elevated,
    boxShadow: `0 6px 20px -4px ${colors.shadow}`,
  },
  padded: { padding: 16 },
}));
