import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { useRecipeFormat } from '../../../hooks/useRecipeFormat';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { OutlinedCard } from '../../common/OutlinedCard';
import { RecipeThumbnail } from '../../recipes/RecipeThumbnail';

/** One result of rankSwapAlternatives, with its best reason. */
export function AlternativeCard({ alternative: { recipe, reasons, missingNames }, onPress }) {
  const { t } = useTranslation();
  const { formatReason } = usePlannerText();
  const { formatRecipeFacts } = useRecipeFormat();

  return (
    <OutlinedCard onPress={() => onPress(recipe)} style={styles.card}>
      <RecipeThumbnail recipe={recipe} size={64} />
      <Column fills style={styles.texts}>
        <AppText variant="row" maxScale={1.6} numberOfLines={3}>
          {recipe.title}
        </AppText>
        <AppText variant="caption" color="secondaryText" maxScale={1.6}>
          {t('planner.swap.facts', { facts: formatRecipeFacts(recipe), count: missingNames.length })}
        </AppText>
        {reasons.length > 0 && (
          <AppText variant="badge" color="success" maxScale={1.6}>
            {formatReason(reasons[0])}
          </AppText>
        )}
      </Column>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: 10 },
  texts: { gap: 2 },
});
