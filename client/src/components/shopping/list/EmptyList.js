import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useStoreValue';
import { openTab } from '../../../navigation/openTab';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { Row } from '../../common/Row';

export function EmptyList({ planDates, onOpenSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isWeekShopped = planDates.some((date) => date >= today);

  return (
    <EmptyState
      emoji="🛒"
      sideEmojis={['🥖', '🥛', '🍋', '🥕']}
      title={t(isWeekShopped ? 'shopping.empty.doneTitle' : 'shopping.empty.title')}
      message={t(isWeekShopped ? 'shopping.empty.doneMessage' : 'shopping.empty.message')}
      actionLabel={t('shopping.empty.add')}
      actionIcon="add"
      onAction={() => onOpenSheet('add')}
    >
      <Row wraps>
        <Button
          grows
          variant="secondary"
          label={t('shopping.templates.use')}
          onPress={() => onOpenSheet('templates')}
        />
        <Button
          grows
          variant="secondary"
          label={t(isWeekShopped ? 'shopping.empty.seePlan' : 'shopping.empty.plan')}
          onPress={() => openTab(navigation, 'Planner')}
        />
      </Row>
    </EmptyState>
  );
}
