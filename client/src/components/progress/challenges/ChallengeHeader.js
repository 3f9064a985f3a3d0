import { getProgressWeekEnd } from '@thyme-left/domain/progress';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useStoreValue';
import { SectionHeading } from '../../common/SectionHeading';

/** A section header with the time that this week's challenges have left. */
export function ChallengeHeader({ title }) {
  const { t } = useTranslation();
  const today = useToday();
  const isLastDay = today === getProgressWeekEnd(today);

  return <SectionHeading title={title} caption={t(`progress.challenges.${isLastDay ? 'endsToday' : 'endsSunday'}`)} />;
}
