import { Image, StyleSheet, View } from 'react-native';
import type { Member } from '../api';
import { avatarColors, radii } from '../theme';
import { Text } from './Text';

interface AvatarProps {
  member: Pick<Member, 'id' | 'displayName' | 'avatarUrl'>;
  size?: number;
}

const ZERO_WIDTH_NON_JOINER = '\u200C';

/** The member's picture over their initials, which show until it loads. */
export function Avatar({ member, size = 40 }: AvatarProps) {
  const backgroundColor = avatarColors[parseInt(member.id.slice(-4), 16) % avatarColors.length];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        color="onFill"
        weight="semibold"
        allowFontScaling={false}
        isLabel
        style={{ fontSize: size * 0.38, lineHeight: size * 0.7 }}
      >
        {getInitials(member.displayName)}
      </Text>
      {member.avatarUrl && (
        <Image source={{ uri: member.avatarUrl }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

function getInitials(displayName: string) {
  const nameParts = displayName.trim().split(/\s+/).slice(0, 2);
  // The separator keeps two Persian initials from joining into a word.
  return nameParts.map(part => Array.from(part)[0]?.toUpperCase()).join(ZERO_WIDTH_NON_JOINER);
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
