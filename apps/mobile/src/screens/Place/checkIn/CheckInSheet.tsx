import type { CheckInResult, Place } from '@dorobar/shared/api';
import { Button, IconTile, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { useAppNavigation } from '../../../navigation/types';
import { CheckInPoints } from './CheckInPoints';
import { CheckInSharing } from './CheckInSharing';

const VISIT_ORDINALS = ['first', 'second', 'third'] as const;

interface CheckInSheetProps {
  place: Place;
  checkIn: CheckInResult;
  canReview: boolean;
  onDismiss: () => void;
}

export function CheckInSheet({ place, checkIn, canReview, onDismiss }: CheckInSheetProps) {
  const { t } = useTranslation(['checkIn', 'common']);
  const navigation = useAppNavigation();
  const name = useFormatters().formatName(place);
  const { pointsAwarded, visitCount } = checkIn;
  const isRepeat = pointsAwarded === 0;
  const title = t(isRepeat ? 'repeatTitle' : 'title');
  const message = isRepeat
    ? t('repeatMessage', { name })
    : t(`visits.${VISIT_ORDINALS[visitCount - 1] ?? 'later'}`, { name, visitCount });

  return (
    <Sheet label={title} onDismiss={onDismiss}>
      {closeSheet => (
        <View style={styles.content}>
          <View style={styles.summary}>
            <IconTile
              icon={isRepeat ? faCalendarCheck : faCheck}
              tone={isRepeat ? 'accent' : 'success'}
            />
            <View>
              <Text role="heading" variant="title" align="center">
                {title}
              </Text>
              <Text color="textMuted" align="center">
                {message}
              </Text>
            </View>
            {!isRepeat && <CheckInPoints points={pointsAwarded} />}
          </View>
          <CheckInSharing checkIn={checkIn} />
          <View>
            {canReview && (
              <Button
                label={t('writeReview')}
                onPress={() => {
                  closeSheet();
                  navigation.navigate('WriteReview', { placeId: place.id });
                }}
              />
            )}
            <Button
              label={t('common:actions.done')}
              variant={canReview ? 'plain' : 'primary'}
              onPress={closeSheet}
            />
          </View>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  summary: { alignItems: 'center', gap: 10 },
});
