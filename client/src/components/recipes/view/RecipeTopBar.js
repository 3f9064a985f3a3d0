import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useRecipeCommands } from '../../../hooks/useRecipeCommands';
import { BackButton } from '../../common/BackButton';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';
import { TopBar } from '../../common/TopBar';
import { useRecipeMenu } from '../useRecipeMenu';

const FADE_SCROLL_RANGE = [110, 170];

/** The buttons over a recipe's artwork. Their background fades in as scrollOffset moves the artwork out of view. */
export const RecipeTopBar = memo(function RecipeTopBar({ recipe, scrollOffset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isFavorite, toggleFavorite } = useRecipeCommands(recipe);
  const { openMenu, menuSheet } = useRecipeMenu({ onDeleted: () => navigation.goBack() });
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_SCROLL_RANGE, [0, 1], 'clamp'),
  }));

  const buttons = (
    <Row>
      <IconButton
        variant="round"
        icon={isFavorite ? 'heart' : 'heart-outline'}
        color={isFavorite ? 'dangerGraphic' : 'text'}
        label={t(isFavorite ? 'recipes.menu.unfavorite' : 'recipes.menu.favorite')}
        onPress={toggleFavorite}
      />
      <IconButton
        variant="round"
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => openMenu(recipe)}
      />
    </Row>
  );

  return (
    <View style={styles.bar}>
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <TopBar />
      </Animated.View>
      <TopBar isTransparent leading={<BackButton variant="round" />} trailing={buttons} />
      {menuSheet}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
