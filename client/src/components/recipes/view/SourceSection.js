import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { SourceRow } from './SourceRow';

/** The author, link and license of an online or imported recipe. */
export const SourceSection = memo(function SourceSection({ recipe: { creditText, sourceUrl, license } }) {
  const { t } = useTranslation();
  const hasOrigin = Boolean(creditText || sourceUrl);
  if (!hasOrigin && !license) {
    return null;
  }

  return (
    <>
      <SectionHeading title={t('recipes.view.source')} />
      <RowGroup>
        {hasOrigin && <SourceRow emoji="📖" title={creditText || t('recipes.view.unknownAuthor')} text={sourceUrl} />}
        {Boolean(license) && <SourceRow emoji="📜" title={t('recipes.view.license')} text={license} />}
      </RowGroup>
    </>
  );
});
