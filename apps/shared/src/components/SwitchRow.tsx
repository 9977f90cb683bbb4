import { Switch as NativeSwitch } from 'react-native';
import { useTheme } from '../theme';
import type { IconDefinition } from './Icon';
import { ListRow } from './ListRow';

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onValueChange, isDisabled }: SwitchProps) {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onValueChange}
      disabled={isDisabled}
      trackColor={{ false: colors.border, true: colors.switchTrack }}
      // react-native-web reads activeThumbColor, which React Native's types do not declare.
      {...{ thumbColor: colors.onFill, activeThumbColor: colors.onFill }}
    />
  );
}

interface SwitchRowProps extends SwitchProps {
  subtitle?: string;
  icon?: IconDefinition;
}

export function SwitchRow({ subtitle, icon, ...switchProps }: SwitchRowProps) {
  return (
    <ListRow
      title={switchProps.label}
      subtitle={subtitle}
      icon={icon}
      trailing={<Switch {...switchProps} />}
    />
  );
}
