import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useRecipeFormat } from '../../hooks/useRecipeFormat';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { OutlinedCard } from '../common/OutlinedCard';
import { Row } from '../common/Row';
import { ConflictBadge } from './ConflictBadge';
import { FavoriteMark } from './FavoriteMark';
import { MacroBadges } from './MacroBadges';
import { MatchBadge } from './MatchBadge';
import { PantryMatchRing } from './PantryMatchRing';
import { RecipeThumbnail } from './RecipeThumbnail';
import { ShortageSummary } from './ShortageSummary';

/** onPress and onOpenMenu, which a long press calls, receive recipe. namesShortages lists what is missing. */
export const RecipeListCard = memo(function RecipeListCard({ recipe, match, namesShortages, onPress, onOpenMenu }) {
  const { t } = useTranslation();
  const { isLargeText, isNarrow } = useLayout();
  const { formatRecipeFacts } = useRecipeFormat();

  function openMenu() {
    playSelectionHaptic();
    onOpenMenu(recipe);
  }

  const menuProps = onOpenMenu && {
    onLongPress: openMenu,
    accessibilityActions: [{ name: 'longpress', label: t('common.more') }],
    onAccessibilityAction: openMenu,
  };
  const description = (
    <Column fills={!isLargeText} style={styles.description}>
      <AppText variant="row" maxScale={1.7} numberOfLines={3}>
        {recipe.title}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {formatRecipeFacts(recipe)}
      </AppText>
      <Row wraps gap="xs" style={styles.badges}>
        <ConflictBadge recipe={recipe} />
        <MatchBadge match={match} />
      </Row>
    </Column>
  );

  return (
    <OutlinedCard onPress={() => onPress(recipe)} style={styles.card} {...menuProps}>
      <Row gap={isNarrow ? 'sm' : 'md'} justify="space-between">
        <View>
          <RecipeThumbnail recipe={recipe} size={isNarrow ? 60 : 76} />
          <FavoriteMark recipeId={recipe.id} />
        </View>
        {!isLargeText && description}
        <PantryMatchRing matchRatio={match.matchRatio} />
      </Row>
      {isLargeText && description}
      {namesShortages && match.shortages.length > 0 && <ShortageSummary shortages={match.shortages} />}
      <MacroBadges nutrition={recipe.nutritionPerServing} />
    </OutlinedCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACE.md },
  description: { gap: 2 },
  badges: { marginTop: 2 },
});
