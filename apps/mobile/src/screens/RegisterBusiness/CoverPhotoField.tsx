import { Button, IconButton } from '@dorobar/shared/components';
import { createThemedStyles, radii } from '@dorobar/shared/theme';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { FormSection } from '../../components/business/FormSection';
import { usePhotoSelection } from '../../hooks/usePhotoSelection';
import { useServices } from '../../services';
import type { RegistrationValues } from '../../store/slices/businessDrafts';

export function CoverPhotoField() {
  const styles = useStyles();
  const { t } = useTranslation('business');
  const { photos } = useServices();
  const selectPhotos = usePhotoSelection();
  const { value: fileName, onChange } = useController<RegistrationValues, 'photoFileName'>({
    name: 'photoFileName',
  }).field;

  return (
    <FormSection title={t('register.photo')}>
      {fileName ? (
        <View>
          <Image
            aria-label={t('register.photo')}
            source={{ uri: photos.getUri(fileName) }}
            style={styles.photo}
          />
          <View style={styles.remove}>
            <IconButton
              icon={faXmark}
              label={t('register.removePhoto')}
              variant="floating"
              onPress={() => {
                onChange(null);
                void photos.deletePhoto(fileName);
              }}
            />
          </View>
        </View>
      ) : (
        <Button
          label={t('register.addPhoto')}
          icon={faCamera}
          variant="secondary"
          onPress={() => selectPhotos(1, fileNames => onChange(fileNames[0] ?? null))}
          style={styles.addButton}
        />
      )}
    </FormSection>
  );
}

const useStyles = createThemedStyles(colors => ({
  photo: { height: 180, borderRadius: radii.control, backgroundColor: colors.skeleton },
  remove: { position: 'absolute', top: 6, end: 6 },
  addButton: { minHeight: 72 },
}));
