import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../theme';
import { Icon } from './Icon';
import { TextInput, type TextInputProps } from './TextField';
import { Touchable } from './Touchable';

/** The limit of the q parameter. */
const MAX_QUERY_LENGTH = 120;

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon icon={faMagnifyingGlass} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <Touchable
          aria-label={t('actions.clear')}
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        >
          <Icon icon={faCircleXmark} color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 14,
    borderRadius: radii.control,
    backgroundColor: colors.elevatedSurface,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingTop: 2 },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
