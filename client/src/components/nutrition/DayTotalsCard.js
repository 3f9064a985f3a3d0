import { useNavigation } from '@react-navigation/native';
import { MACROS } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/useLayout';
import { useGoals, useHasFullNutrition } from '../../hooks/useNutrition';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Divider } from '../common/Divider';
import { Row } from '../common/Row';
import { GramRing } from './GramRing';
import { KcalBalance } from './KcalBalance';
import { KcalRing } from './KcalRing';
import { PlannedKcalNote } from './PlannedKcalNote';
import { UnknownNutrientNotice } from './UnknownNutrientNotice';

export function DayTotalsCard({ day }) {
  const { t } = useTranslation();
  const { isLargeText, isNarrow } = useLayout();
  const navigation = useNavigation();
  const goals = useGoals();
  const hasFullNutrition = useHasFullNutrition();
  const { totals, plannedKcal } = day;

  return (
    <Card>
      <Row gap="lg">
        <KcalRing total={totals.kcal} goal={goals.kcal} />
        <Column fills gap="sm">
          <KcalBalance variant={isNarrow || isLargeText ? 'section' : 'title'} total={totals.kcal} goal={goals.kcal} />
          <PlannedKcalNote plannedKcal={plannedKcal} />
        </Column>
      </Row>
      <Divider />
      <Row justify="space-around">
        {MACROS.map((macro) => (
          <GramRing key={macro} macro={macro} total={totals[macro]} goal={goals[macro]} />
        ))}
      </Row>
      <UnknownNutrientNotice totals={totals} />
      {!hasFullNutrition && (
        <Button
          isSmall
          variant="tonal"
          icon="sparkles"
          label={t('nutrition.day.unlockMacros')}
          onPress={() => navigation.navigate('Paywall', { feature: 'fullNutrition' })}
        />
      )}
    </Card>
  );
}
