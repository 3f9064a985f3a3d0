import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';

const MAX_NAME_COUNT = 4;

/** Names the ingredients that a recipe still needs. */
export function ShortageSummary({ shortages }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const names = uniq(shortages.map((shortage) => shortage.ingredient.name));
  const omittedCount = names.length - MAX_NAME_COUNT;
  const texts =
    omittedCount > 1 ? [...names.slice(0, MAX_NAME_COUNT), t('recipes.match.more', { count: omittedCount })] : names;

  return (
    <AppText variant="caption" color="warning">
      {t('recipes.match.missing', { names: formatList(texts) })}
    </AppText>
  );
}
