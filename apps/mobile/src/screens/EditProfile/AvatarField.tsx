import type { User } from '@dorobar/shared/api';
import { Avatar, Button } from '@dorobar/shared/components';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoSelection } from '../../hooks/usePhotoSelection';
import { useServices } from '../../services';

/** An unsaved change. A null fileName removes the avatar. */
export interface AvatarChange {
  fileName: string | null;
}

interface AvatarFieldProps {
  user: User;
  change?: AvatarChange;
  onChange: (change: AvatarChange) => void;
}

export function AvatarField({ user, change, onChange }: AvatarFieldProps) {
  const { t } = useTranslation('account');
  const { photos } = useServices();
  const selectPhotos = usePhotoSelection();
  const selectedUri = change?.fileName ? photos.getUri(change.fileName) : undefined;
  const avatarUrl = change ? selectedUri : user.avatarUrl;
  return (
    <View style={styles.field}>
      <Avatar member={{ ...user, avatarUrl }} size={96} />
      <View style={styles.actions}>
        <Button
          label={t(avatarUrl ? 'edit.changePhoto' : 'edit.addPhoto')}
          icon={faCamera}
          variant="secondary"
          isCompact
          onPress={() => selectPhotos(1, ([fileName]) => fileName && onChange({ fileName }))}
        />
        {!!avatarUrl && (
          <Button
            label={t('edit.removePhoto')}
            variant="secondaryDestructive"
            isCompact
            onPress={() => onChange({ fileName: null })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});
