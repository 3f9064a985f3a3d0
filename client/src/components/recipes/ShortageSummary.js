import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { formatShortList } from '../../utils/formatShortList';
import { AppText } from '../common/AppText';

const MAX_NAME_COUNT = 4;

/** Names the ingredients that a recipe still needs. */
export function ShortageSummary({ shortages }) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = uniq(
    shortages.map(
      ({ ingredient, missingAmount }) => format.formatFoodQuantityParts({ ...ingredient, amount: missingAmount }).name,
    ),
  );

  return (
    <AppText variant="caption" color="warning">
      {t('recipes.match.missing', { names: formatShortList(names, MAX_NAME_COUNT, { t, format }) })}
    </AppText>
  );
}
