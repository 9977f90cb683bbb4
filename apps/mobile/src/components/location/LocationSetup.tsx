import { Button, IconTile, Text, type ButtonProps } from '@dorobar/shared/components';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocationIssue } from '../../store/locationSelectors';
import { NeighborhoodList } from './NeighborhoodList';
import type { NeighborhoodSelectionProps } from './NeighborhoodResults';

interface LocationSetupProps extends NeighborhoodSelectionProps {
  kind: LocationIssue;
  action: ButtonProps;
}

/** Explains a location issue and offers its next action, above the neighborhood picker. */
export function LocationSetup({ kind, action, onSelect }: LocationSetupProps) {
  const { t } = useTranslation('location');
  const isUnrequested = kind === 'unrequested';
  return (
    <NeighborhoodList
      onSelect={onSelect}
      introduction={
        <View style={styles.introduction}>
          <IconTile icon={isUnrequested ? faLocationArrow : faMapLocationDot} />
          <Text role="heading" variant="title" align="center" style={styles.title}>
            {t(isUnrequested ? 'explanationTitle' : 'picker.title')}
          </Text>
          <Text color="textMuted" align="center">
            {t(`issues.${kind}.message`)}
          </Text>
          {isUnrequested ? (
            <>
              <Button {...action} style={styles.primaryAction} />
              <Text variant="bodySmall" weight="semibold" color="textMuted" align="center">
                {t('picker.alternative')}
              </Text>
            </>
          ) : (
            <Button {...action} variant="plain" isCompact />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', paddingHorizontal: 24, paddingTop: 28 },
  title: { marginTop: 16 },
  primaryAction: { width: '100%', maxWidth: 320, marginVertical: 16 },
});
