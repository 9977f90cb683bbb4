import { Icon, Text, Touchable } from '@dorobar/shared/components';
import { MIN_TOUCH_SIZE } from '@dorobar/shared/theme';
import { faSquare } from '@fortawesome/free-regular-svg-icons/faSquare';
import { faSquareCheck } from '@fortawesome/free-solid-svg-icons/faSquareCheck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldErrorText } from '../../components/FieldErrorText';
import { useOpenPolicyPage } from '../../hooks/useOpenPolicyPage';

interface RulesFieldProps {
  isAccepted: boolean;
  error?: string;
  onChange: (isAccepted: boolean) => void;
}

export function RulesField({ isAccepted, error, onChange }: RulesFieldProps) {
  const { t } = useTranslation('account');
  const openPolicyPage = useOpenPolicyPage();
  const uncheckedColor = error ? 'danger' : 'textMuted';
  return (
    <View>
      <View style={styles.line}>
        <Touchable
          role="checkbox"
          aria-label={t('setup.acceptRules')}
          aria-checked={isAccepted}
          onPress={() => onChange(!isAccepted)}
          style={[styles.line, styles.checkbox]}
        >
          <Icon
            icon={isAccepted ? faSquareCheck : faSquare}
            size={24}
            color={isAccepted ? 'accent' : uncheckedColor}
          />
          <Text variant="bodySmall" isLabel style={styles.label}>
            {t('setup.acceptRules')}
          </Text>
        </Touchable>
        <Touchable role="link" onPress={() => openPolicyPage('rulesUrl')} style={styles.line}>
          <Text variant="bodySmall" weight="semibold" color="accentText" isLabel>
            {t('setup.readRules')}
          </Text>
        </Touchable>
      </View>
      <FieldErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8 },
  checkbox: { flex: 1 },
  label: { flexShrink: 1 },
});
