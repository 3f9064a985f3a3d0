import { getRecipePictures } from '@thyme-left/domain/recipes';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import { useServices } from '../../../hooks/useRuntime';
import { ArtworkScene } from '../../common/ArtworkScene';
import { Button } from '../../common/Button';
import { MenuSheet } from '../../common/MenuSheet';
import { Notice } from '../../common/Notice';
import { CoverImage } from '../CoverImage';

const PREVIEW_HEIGHT = 150;

export function PhotoField({ control, baseRecipe }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = useWatch({ control, name: 'title' });
  const { field: photoField } = useController({ control, name: 'photoDataUri' });
  const { field: imageUrlField } = useController({ control, name: 'imageUrl' });
  const { pickPhoto, isCameraDenied } = usePhotoPicker(photoField.onChange);
  const photoUri = photoField.value ?? imageUrlField.value;
  const { dish, ingredients } = getRecipePictures({ ...baseRecipe, title });

  function removePhoto() {
    photoField.onChange(null);
    imageUrlField.onChange(null);
  }

  const menuItems = [
    { icon: 'camera-outline', label: t('recipes.editor.photo.camera'), onPress: () => pickPhoto('camera') },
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
      <View>
        <ArtworkScene emoji={dish} sideEmojis={ingredients} height={PREVIEW_HEIGHT} tintKey={baseRecipe.id} />
        <CoverImage uri={photoUri} />
        <Button
          isSmall
          variant="secondary"
          icon="camera-outline"
          label={t(photoUri ? 'recipes.editor.photo.change' : 'recipes.editor.photo.add')}
          onPress={() => setIsMenuOpen(true)}
          style={styles.button}
        />
      </View>
      {isCameraDenied && (
        <Notice
          tone="warning"
          message={t('recipes.editor.photo.cameraDenied')}
          actionLabel={t('common.openSettings')}
          onAction={permissions.openSettings}
          style={styles.notice}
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
  button: { position: 'absolute', right: SPACE.sm, bottom: SPACE.sm },
  notice: { margin: SPACE.lg, marginBottom: 0 },
});
