import { IconTile, Text, type IconDefinition } from '@dorobar/shared/components';
import { StyleSheet, View } from 'react-native';

interface SignInIntroProps {
  icon?: IconDefinition;
  title: string;
  message: string;
}

/** The heading of a sign-in step. */
export function SignInIntro({ icon, title, message }: SignInIntroProps) {
  return (
    <>
      {icon && <IconTile icon={icon} />}
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 4 },
});
