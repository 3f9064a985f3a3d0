import { photoDataUriSchema } from '@thyme-left/domain/recipes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useServices } from './useRuntime';
import { useToast } from './useToast';

/** Returns pickPhoto(source), which calls onPick with the data URI of a valid photo, or shows why there is none. */
export function usePhotoPicker(onPick) {
  const { t } = useTranslation();
  const { permissions, photoPicker } = useServices();
  const actions = useActions();
  const showToast = useToast();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const showError = (messageKey) => showToast({ tone: 'danger', message: t(messageKey) });

  function acceptPhoto(dataUri) {
    const { error } = photoDataUriSchema.safeParse(dataUri);
    if (error) {
      showError(error.issues[0].message);
    } else {
      onPick(dataUri);
    }
  }

  async function pickPhoto(source) {
    const isDenied = source === 'camera' && (await permissions.request('camera')) !== 'granted';
    setIsCameraDenied(isDenied);
    if (isDenied) {
      return;
    }
    try {
      const dataUri = await photoPicker.pickPhoto(source);
      if (dataUri) {
        acceptPhoto(dataUri);
      }
    } catch (error) {
      showError('recipes.errors.photoUnreadable');
      actions.privacy.recordError(error);
    }
  }

  return { pickPhoto, isCameraDenied };
}
