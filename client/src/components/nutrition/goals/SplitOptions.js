import { MACRO_SPLITS } from '@thyme-left/domain/nutrition';
import { mapValues } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { CheckCircle } from '../../common/CheckCircle';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';

const EMOJI_BY_SPLIT = { balanced: '🥗', highProtein: '🍗', lowerCarb: '🥑' };

const toPercentage = (share) => Math.round(share * 100);

export function SplitOptions({ selectedId, onSelect }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {Object.entries(MACRO_SPLITS).map(([splitId, shares]) => (
        <ListRow
          key={splitId}
          role="radio"
          aria-checked={splitId === selectedId}
          emoji={EMOJI_BY_SPLIT[splitId]}
          title={t(`nutrition.goals.splits.${splitId}`)}
          subtitle={t('nutrition.goals.splitShares', mapValues(shares, toPercentage))}
          trailing={<CheckCircle isChecked={splitId === selectedId} />}
          onPress={() => onSelect(splitId)}
        />
      ))}
    </RowGroup>
  );
}
