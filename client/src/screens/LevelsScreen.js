import { EXPIRING_DAYS } from '@thyme-left/domain/pantry';
import { XP_RULES } from '@thyme-left/domain/progress';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/common/Notice';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { SectionHeading } from '../components/common/SectionHeading';
import { LatestXpList } from '../components/progress/levels/LatestXpList';
import { LevelCard } from '../components/progress/levels/LevelCard';
import { LevelList } from '../components/progress/levels/LevelList';
import { XpRow } from '../components/progress/levels/XpRow';

export function LevelsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('progress.levels.title')}>
      <LevelCard />
      <LatestXpList />
      <SectionHeading title={t('progress.xp.howToEarn')} />
      <RowGroup>
        {Object.entries(XP_RULES).map(([type, { points, dailyLimit }]) => (
          <XpRow
            key={type}
            type={type}
            points={points}
            title={t(`progress.xp.rules.${type}.title`)}
            subtitle={t(`progress.xp.rules.${type}.detail`, { dailyLimit, dayCount: EXPIRING_DAYS })}
          />
        ))}
      </RowGroup>
      <Notice message={t('progress.xp.note')} />
      <SectionHeading title={t('progress.levels.all')} />
      <LevelList />
    </Screen>
  );
}
