import { calculateEntryNutrients } from '@thyme-left/domain/nutrition';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useNutritionText } from '../../hooks/useNutritionText';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { EntryPicture } from './EntryPicture';

// The no-break space keeps a wrapped line from starting with the dot.
const SEPARATOR = '\u00a0· ';

/** A ListRow for an entry or a draft, with its portion and calories. */
export function EntryRow({ entry, ...rowProps }) {
  const { t } = useTranslation();
  const { describePortion, formatNutrient } = useNutritionText();
  const kcalText = formatNutrient('kcal', calculateEntryNutrients(entry).kcal);
  const subtitle = (
    <>
      {entry.planStatus && (
        <AppText variant="badge" color="info">
          {t(`nutrition.day.planStatus.${entry.planStatus}`) + SEPARATOR}
        </AppText>
      )}
      {compact([describePortion(entry), kcalText]).join(SEPARATOR)}
    </>
  );

  return <ListRow leading={<EntryPicture entry={entry} />} title={entry.name} subtitle={subtitle} {...rowProps} />;
}
