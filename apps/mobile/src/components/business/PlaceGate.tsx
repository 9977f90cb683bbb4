import type { PlaceDetail } from '@dorobar/shared/api';
import {
  Button,
  EmptyState,
  ErrorState,
  Skeleton,
  SkeletonBlock,
} from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { CONTROL_HEIGHT, radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppNavigation } from '../../navigation/types';
import { useGetPlaceQuery } from '../../store/endpoints/places';
import type { ScreenHeaderProps } from '../ScreenHeader';
import { SignInPrompt } from '../SignInPrompt';
import { StateScreen } from '../StateScreen';

interface GateProps extends ScreenHeaderProps {
  placeId: string;
  skeleton?: ReactNode;
  /** Renders the whole screen, header included. */
  children: (place: PlaceDetail) => ReactNode;
}

/** Loads a place for a member, and shows the signed-out, loading and error states until then. */
export function PlaceGate({
  placeId,
  skeleton = <FormSkeleton />,
  signInMessage,
  children,
  ...headerProps
}: GateProps & { signInMessage?: string }) {
  const { t } = useTranslation('business');
  const user = useCurrentUser();
  const {
    currentData: place,
    error,
    isFetching,
    refetch,
  } = useGetPlaceQuery(user ? placeId : skipToken);

  function renderState() {
    if (!user) {
      return (
        <SignInPrompt
          icon={faStore}
          title={t('access.signInTitle')}
          message={signInMessage ?? t('access.memberMessage')}
        />
      );
    }
    return error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
  }

  return place ? children(place) : <StateScreen {...headerProps}>{renderState()}</StateScreen>;
}

/** A PlaceGate that admits only the place's owner. */
export function OwnerGate({ children, ...gateProps }: GateProps) {
  const { t } = useTranslation('business');
  const { formatName } = useFormatters();
  const navigation = useAppNavigation();
  const user = useCurrentUser();

  return (
    <PlaceGate {...gateProps} signInMessage={t('access.ownerMessage')}>
      {place =>
        place.ownerId === user?.id ? (
          children(place)
        ) : (
          <StateScreen title={gateProps.title}>
            <EmptyState
              icon={faLock}
              tone="neutral"
              title={t('access.notOwnerTitle')}
              message={t('access.notOwnerMessage', { name: formatName(place) })}
            >
              <Button
                label={t('access.viewPlace')}
                onPress={() => navigation.replace('Place', { placeId: place.id })}
              />
            </EmptyState>
          </StateScreen>
        )
      }
    </PlaceGate>
  );
}

function FormSkeleton() {
  return (
    <Skeleton style={styles.form}>
      {(['30%', '45%', '25%', '35%'] as const).map(labelWidth => (
        <View key={labelWidth} style={styles.field}>
          <SkeletonBlock width={labelWidth} height={14} />
          <SkeletonBlock height={CONTROL_HEIGHT} radius={radii.control} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  form: { gap: 24, padding: SCREEN_MARGIN },
  field: { gap: 8 },
});
