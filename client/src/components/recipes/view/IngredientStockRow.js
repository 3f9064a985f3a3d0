import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { useRecipeFormat } from '../../../hooks/useRecipeFormat';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Row';
import { IngredientStockBadge } from './IngredientStockBadge';

const MARK_BY_STATUS = {
  have: { name: 'checkmark-circle', color: 'primary' },
  not_enough: { name: 'contrast', color: 'warningGraphic' },
  missing: { name: 'ellipse-outline', color: 'secondaryText' },
};

/** entry is one of the ingredients of matchRecipe. */
export function IngredientStockRow({ entry, recipe }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { formatIngredientParts } = useRecipeFormat();
  const { ingredient, amount, status, missingAmount } = entry;
  const { quantity, name } = formatIngredientParts({ ...ingredient, amount }, recipe);
  const notes = [ingredient.note, ingredient.optional && t('recipes.view.optional')].filter(Boolean);
  const badge = <IngredientStockBadge entry={entry} />;

  return (
    <Row accessible gap="md" style={styles.row}>
      <View role="img" aria-label={t(`recipes.view.status.${status}`)}>
        <Icon size={24} {...MARK_BY_STATUS[status]} />
      </View>
      <Column fills align="flex-start">
        <AppText style={styles.text}>
          {quantity !== '' && <AppText variant="row">{`${quantity} `}</AppText>}
          {name}
        </AppText>
        {notes.length > 0 && (
          <AppText variant="caption" color="secondaryText" style={styles.text}>
            {notes.join(' · ')}
          </AppText>
        )}
        {status === 'not_enough' && (
          <AppText variant="caption" color="warning" style={styles.text}>
            {t('recipes.view.shortBy', formatIngredientParts({ ...ingredient, amount: missingAmount }, recipe))}
          </AppText>
        )}
        {isLargeText && badge}
      </Column>
      {!isLargeText && badge}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  text: { alignSelf: 'stretch' },
});
