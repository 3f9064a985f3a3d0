import { useNavigation } from '@react-navigation/native';
import { LOG_MEALS } from '@thyme-left/domain/nutrition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { DayTotalsCard } from './DayTotalsCard';
import { EntrySheet } from './entry/EntrySheet';
import { MealLogCard } from './MealLogCard';

const LINKS = [
  { routeName: 'NutritionTrends', icon: 'stats-chart', labelKey: 'nutrition.trends.title' },
  { routeName: 'NutritionGoals', icon: 'flag', labelKey: 'nutrition.goals.title' },
];

export function DayLog({ day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openEntry, setOpenEntry] = useState(null);

  return (
    <>
      <DayTotalsCard day={day} />
      <Row wraps>
        {LINKS.map(({ routeName, icon, labelKey }) => (
          <Button
            key={routeName}
            grows
            isSmall
            variant="secondary"
            icon={icon}
            label={t(labelKey)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </Row>
      {LOG_MEALS.map((meal) => (
        <MealLogCard key={meal} day={day} meal={meal} onOpenEntry={setOpenEntry} />
      ))}
      {openEntry && <EntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </>
  );
}
