import { useTranslation } from 'react-i18next';
import { useChallengesQuery } from '../../../hooks/useProgress';
import { AppText } from '../../common/AppText';
import { ErrorState } from '../../common/ErrorState';
import { LoadingState } from '../../common/LoadingState';
import { RowGroup } from '../../common/RowGroup';
import { ChallengeHeader } from './ChallengeHeader';
import { ChallengeRow } from './ChallengeRow';

export function ChallengeList() {
  const { t } = useTranslation();
  const { data: challenges, isPending, isError, refetch } = useChallengesQuery();

  return (
    <>
      <ChallengeHeader title={t('progress.challenges.title')} />
      {isPending && <LoadingState />}
      {isError && <ErrorState onRetry={refetch} />}
      {challenges && (
        <RowGroup>
          {challenges.map((challenge) => (
            <ChallengeRow key={challenge.id} challenge={challenge} />
          ))}
        </RowGroup>
      )}
      <AppText variant="caption" color="secondaryText" align="center">
        {t('progress.xp.note')}
      </AppText>
    </>
  );
}
