import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

/** An empty state that links to the Workouts screen. textKey is the translation key that has its title and message. */
export function NoWorkoutsState({ emoji = '👟', textKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      emoji={emoji}
      sideEmojis={['💪', '⏱️', '✨', '💧']}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      actionLabel={t('workouts.openWorkouts')}
      onAction={() => navigation.popTo('Workouts')}
    />
  );
}
