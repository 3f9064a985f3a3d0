import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import { useServices } from '../../../hooks/useRuntime';
import { Button } from '../../common/Button';
import { MenuSheet } from '../../common/MenuSheet';
import { Notice } from '../../common/Notice';
import { Row } from '../../common/Row';
import { RecipeThumbnail } from '../RecipeThumbnail';

const PREVIEW_SIZE = 84;

export function PhotoField({ control, baseRecipe }) {
  const { t } = useTranslation();
  const { permissions, photoPicker } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = useWatch({ control, name: 'title' });
  const { field: photoField } = useController({ control, name: 'photoDataUri' });
  const { field: imageUrlField } = useController({ control, name: 'imageUrl' });
  const { pickPhoto, isCameraDenied } = usePhotoPicker(photoField.onChange);
  const photoUri = photoField.value ?? imageUrlField.value;
  const { id = '', picture, ingredients } = baseRecipe;

  function removePhoto() {
    photoField.onChange(null);
    imageUrlField.onChange(null);
  }

  const menuItems = [
    photoPicker.canUseCamera && {
      icon: 'camera-outline',
      label: t('recipes.editor.photo.camera'),
      onPress: () => pickPhoto('camera'),
    },
    { icon: 'images-outline', label: t('recipes.editor.photo.library'), onPress: () => pickPhoto('library') },
    photoUri && {
      icon: 'trash-outline',
      label: t('recipes.editor.photo.remove'),
      isDestructive: true,
      onPress: removePhoto,
    },
  ];

  return (
    <>
      <Row gap="md">
        <RecipeThumbnail recipe={{ id, picture, ingredients, title, imageUrl: photoUri }} size={PREVIEW_SIZE} />
        <Button
          isSmall
          variant="secondary"
          icon="camera-outline"
          label={t(photoUri ? 'recipes.editor.photo.change' : 'recipes.editor.photo.add')}
          onPress={() => setIsMenuOpen(true)}
          style={styles.button}
        />
      </Row>
      {isCameraDenied && (
        <Notice
          tone="warning"
          message={t('recipes.editor.photo.cameraDenied')}
          actionLabel={t('common.openSettings')}
          onAction={permissions.openSettings}
        />
      )}
      {isMenuOpen && (
        <MenuSheet
          title={t('recipes.editor.photo.title')}
          subtitle={t('recipes.editor.photo.subtitle')}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});
