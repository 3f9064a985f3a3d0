import { useTranslation } from 'react-i18next';
import { useChallengesQuery } from '../../../hooks/useProgress';
import { AppText } from '../../common/AppText';
import { QueryContent } from '../../common/QueryContent';
import { RowGroup } from '../../common/RowGroup';
import { ChallengeHeader } from './ChallengeHeader';
import { ChallengeRow } from './ChallengeRow';

export function ChallengeList() {
  const { t } = useTranslation();
  const query = useChallengesQuery();

  return (
    <>
      <ChallengeHeader title={t('progress.challenges.title')} />
      <QueryContent query={query}>
        {(challenges) => (
          <RowGroup>
            {challenges.map((challenge) => (
              <ChallengeRow key={challenge.id} challenge={challenge} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('progress.xp.note')}
      </AppText>
    </>
  );
}
