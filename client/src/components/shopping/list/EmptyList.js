import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { openTab } from '../../../navigation/openTab';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { Row } from '../../common/Row';

export function EmptyList({ onOpenSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      emoji="🛒"
      sideEmojis={['🥖', '🥛', '🍋', '🥕']}
      title={t('shopping.empty.title')}
      message={t('shopping.empty.message')}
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
          label={t('shopping.empty.plan')}
          onPress={() => openTab(navigation, 'Planner')}
        />
      </Row>
    </EmptyState>
  );
}
