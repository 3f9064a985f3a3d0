import { LEVELS } from '@thyme-left/domain/progress';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useLevelStatus } from '../../../hooks/useProgress';
import { Badge } from '../../common/Badge';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';

export function LevelList() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { xp } = useLevelStatus();

  return (
    <RowGroup>
      {LEVELS.map(({ id, number, minXp, picture }) => (
        <ListRow
          key={id}
          emoji={picture}
          title={t(`progress.levels.names.${id}`)}
          subtitle={t('progress.levels.summary', { number, xp: formatNumber(minXp) })}
          detail={xp >= minXp && <Badge tone="success" icon="checkmark" label={t('progress.levels.reached')} />}
          trailing={xp < minXp && <Icon name="lock-closed-outline" size={18} color="secondaryText" />}
        />
      ))}
    </RowGroup>
  );
}
