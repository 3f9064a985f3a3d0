import { useNavigation } from '@react-navigation/native';
import { calculateTotals } from '@thyme-left/domain/nutrition';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EMOJI_BY_LOG_MEAL } from '../../constants/meals';
import { SPACE } from '../../constants/theme';
import { useNutritionText } from '../../hooks/useNutritionText';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Picture } from '../common/Picture';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { AddEntryButton } from './AddEntryButton';
import { EntryRow } from './EntryRow';
import { ExcludedEntryRow } from './ExcludedEntryRow';

export function MealLogCard({ day, meal, onOpenEntry }) {
  const { t } = useTranslation();
  const { formatKcalTotal } = useNutritionText();
  const navigation = useNavigation();
  const isInMeal = (entry) => entry.meal === meal;
  const entries = day.entries.filter(isInMeal);

  return (
    <RowGroup>
      <Row gap="md" style={styles.header}>
        <Picture emoji={EMOJI_BY_LOG_MEAL[meal]} size={44} />
        <Column fills>
          <AppText role="heading" variant="section" maxScale={1.5}>
            {t(`nutrition.meals.${meal}`)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {entries.length > 0 ? formatKcalTotal(calculateTotals(entries).kcal) : t('nutrition.day.emptyMeal')}
          </AppText>
        </Column>
        <AddEntryButton
          label={t(`nutrition.addTo.${meal}`)}
          onPress={() => navigation.navigate('LogFood', { date: day.date, meal })}
        />
      </Row>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} onPress={() => onOpenEntry(entry)} />
      ))}
      {day.excludedEntries.filter(isInMeal).map((entry) => (
        <ExcludedEntryRow key={entry.id} entry={entry} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
