import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { RecipeThumbnail } from '../../recipes/RecipeThumbnail';

/** A past meal, with the controls of children below its name. */
export function MealQuestionRow({ slot, recipe, style, children }) {
  const { t } = useTranslation();
  const { formatCellHeading } = usePlannerText();
  const title = slot.kind === 'leftovers' ? t('planner.cell.leftoversOf', { title: recipe.title }) : recipe.title;

  return (
    <Row stacksOnLargeText gap="md" style={style}>
      <RecipeThumbnail recipe={recipe} size={72} />
      <Column gap="sm" style={styles.content}>
        <Column>
          <AppText variant="row">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {formatCellHeading(slot)}
          </AppText>
        </Column>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexShrink: 1 },
});
