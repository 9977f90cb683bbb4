import { Text } from '@dorobar/shared/components';
import { MIN_TOUCH_SIZE } from '@dorobar/shared/theme';
import { StyleSheet, View } from 'react-native';
import { Link } from 'react-router';

interface TextLinkProps {
  to: string;
  label: string;
  opensNewTab?: boolean;
}

export function TextLink({ to, label, opensNewTab }: TextLinkProps) {
  return (
    <Link to={to} {...(opensNewTab && { target: '_blank', rel: 'noreferrer' })}>
      <View style={styles.target}>
        <Text variant="bodySmall" weight="semibold" color="accentText" isLabel>
          {label}
        </Text>
      </View>
    </Link>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 8 },
});
