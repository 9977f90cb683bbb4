import { inputLimits } from '@dorobar/shared/api';
import { IconButton, Text, TextInput, type TextInputProps } from '@dorobar/shared/components';
import { countCharacters } from '@dorobar/shared/format';
import { createThemedStyles, MIN_TOUCH_SIZE } from '@dorobar/shared/theme';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  messageDraftChanged,
  selectMessageDraft,
  type MessageDraftKey,
} from '../../store/slices/messageDrafts';
import { useTextDirection } from './useTextDirection';

const { minLength, maxLength } = inputLimits.MessageInput.body;
const COUNTER_MIN_LENGTH = maxLength * 0.9;

interface ComposerProps extends Pick<TextInputProps, 'ref'> {
  draftKey: MessageDraftKey;
  onSend: (body: string) => void;
}

export function Composer({ ref, draftKey, onSend }: ComposerProps) {
  const styles = useStyles();
  const { t } = useTranslation(['messaging', 'common']);
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectMessageDraft(state, draftKey));
  const { textAlign, writingDirection } = useTextDirection(draft);
  const length = countCharacters(draft);
  const isTooLong = length > maxLength;

  const changeDraft = (text: string) => dispatch(messageDraftChanged({ ...draftKey, text }));

  function sendDraft() {
    onSend(draft.trim());
    changeDraft('');
  }

  return (
    <>
      {length >= COUNTER_MIN_LENGTH && (
        <View style={styles.notes}>
          <Text role="alert" variant="caption" color="danger" style={styles.error}>
            {isTooLong && t('common:validation.maxLength', { limit: maxLength })}
          </Text>
          <Text variant="caption" color={isTooLong ? 'danger' : 'textMuted'}>
            {t('composer.counter', { length, limit: maxLength })}
          </Text>
        </View>
      )}
      <View style={styles.controls}>
        <View style={styles.field}>
          {/* This invisible copy gives the field its height, so that it grows and shrinks with the draft. */}
          <Text aria-hidden style={[styles.text, styles.invisible]}>
            {`${draft} `}
          </Text>
          <TextInput
            ref={ref}
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            value={draft}
            onChangeText={changeDraft}
            multiline
            style={[StyleSheet.absoluteFill, styles.text, { textAlign, writingDirection }]}
          />
        </View>
        <IconButton
          icon={faArrowUp}
          label={t('composer.send')}
          variant="primary"
          isDisabled={length < minLength || isTooLong}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  notes: { flexDirection: 'row', gap: 8, paddingBottom: 4 },
  error: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  field: {
    flex: 1,
    maxHeight: 132,
    overflow: 'hidden',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surface,
  },
  text: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 10, fontSize: 16, lineHeight: 22 },
  invisible: { opacity: 0 },
}));
