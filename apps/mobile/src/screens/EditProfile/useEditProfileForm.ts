import type { User } from '@dorobar/shared/api';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubmitErrorHandler } from '../../hooks/useSubmitErrorHandler';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useServices } from '../../services';
import {
  useDeleteAvatarMutation,
  useSetAvatarMutation,
  useUpdateAccountMutation,
} from '../../store/endpoints/account';
import { createProfileSchema } from '../ProfileSetup/profileSchema';
import type { AvatarChange } from './AvatarField';

export function useEditProfileForm(user: User) {
  const { t } = useTranslation('account');
  const { t: translateCommon } = useTranslation();
  const { showSuccess } = useToast();
  const [updateAccount] = useUpdateAccountMutation();
  const { avatarChange, setAvatarChange, saveAvatar } = useAvatarChange();
  const form = useForm({
    defaultValues: {
      displayName: user.displayName,
      homeNeighborhood: user.homeNeighborhood ?? null,
    },
    resolver: standardSchemaResolver(createProfileSchema(translateCommon)),
  });
  const handleSubmitError = useSubmitErrorHandler(form);
  const closeScreen = useUnsavedChangesGuard(form.formState.isDirty || avatarChange !== undefined);

  const submitProfile = form.handleSubmit(async ({ displayName, homeNeighborhood }) => {
    try {
      await updateAccount({ displayName, homeNeighborhoodId: homeNeighborhood?.id }).unwrap();
      await saveAvatar();
      showSuccess(t('edit.saved'));
      closeScreen();
    } catch (error) {
      handleSubmitError(error);
    }
  });

  return { form, avatarChange, setAvatarChange, submitProfile };
}

/** Holds the selected photo, and deletes its file when it is replaced or the screen closes. */
function useAvatarChange() {
  const { photos } = useServices();
  const [setAvatar] = useSetAvatarMutation();
  const [deleteAvatar] = useDeleteAvatarMutation();
  const [avatarChange, setAvatarChange] = useState<AvatarChange>();
  const fileName = avatarChange?.fileName;

  useEffect(
    () => (fileName ? () => void photos.deletePhoto(fileName) : undefined),
    [fileName, photos],
  );

  async function saveAvatar() {
    if (fileName) {
      const formData = new FormData();
      photos.appendToForm(formData, fileName);
      await setAvatar(formData).unwrap();
    } else if (avatarChange) {
      await deleteAvatar().unwrap();
    }
  }

  return { avatarChange, setAvatarChange, saveAvatar };
}
