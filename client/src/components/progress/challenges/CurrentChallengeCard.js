import { useNavigation } from '@react-navigation/native';
import { findCurrentChallenge } from '@thyme-left/domain/progress';
import { useTranslation } from 'react-i18next';
import { useChallengesQuery } from '../../../hooks/useProgress';
import { Card } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { ChallengeHeader } from './ChallengeHeader';
import { ChallengeRow } from './ChallengeRow';

/** The challenge of this week that is nearest to its target. It opens Progress. */
export function CurrentChallengeCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: challenges } = useChallengesQuery();
  if (!challenges) {
    return null;
  }
  const challenge = findCurrentChallenge(challenges);

  return (
    <>
      <ChallengeHeader title={t('progress.challenges.current')} />
      <Card isFlush onPress={() => navigation.navigate('Progress')}>
        {challenge ? (
          <ChallengeRow challenge={challenge} />
        ) : (
          <ListRow
            emoji="🏅"
            title={t('progress.challenges.allComplete')}
            subtitle={t('progress.challenges.nextWeek')}
          />
        )}
      </Card>
    </>
  );
}
