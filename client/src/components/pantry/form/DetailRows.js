import { toCalendarDate } from '@thyme-left/domain/dates';
import { CATEGORIES, CATEGORY_PICTURES } from '@thyme-left/domain/foods';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { formatShelfLife } from '../../../utils/pantryText';
import { RowGroup } from '../../common/RowGroup';
import { SelectRow } from '../../common/SelectRow';
import { ToggleRow } from '../../common/ToggleRow';
import { LowThresholdRow } from '../LowThresholdRow';
import { PurchaseDateRow } from './PurchaseDateRow';

/** The less used fields of the item form, and the switch that keeps the user's corrections as defaults. */
export function DetailRows({ form, remembersCorrections, onChangeRemembers }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { preview, corrections, setFields } = form;
  const categoryOptions = CATEGORIES.map((category) => ({
    value: category,
    label: t(`foods.categories.${category}`),
    emoji: CATEGORY_PICTURES[category],
  }));
  const correctionTexts = compact([
    corrections.qty && `${format.formatExactQuantity(preview.qty)} ${format.formatUnit(preview.unit, preview.qty)}`,
    corrections.location && t(`foods.locations.${corrections.location}`),
    corrections.category && t(`foods.categories.${corrections.category}`),
    corrections.shelfDays && t('pantry.keeps', { duration: formatShelfLife(corrections.shelfDays, t) }),
  ]);

  return (
    <RowGroup>
      <SelectRow
        title={t('pantry.form.category')}
        options={categoryOptions}
        value={preview.category}
        onChange={(category) => setFields({ category })}
      />
      <PurchaseDateRow value={toCalendarDate(preview.addedAt)} onChange={(purchasedOn) => setFields({ purchasedOn })} />
      <LowThresholdRow item={preview} onChange={(lowThreshold) => setFields({ lowThreshold })} />
      {preview.name !== '' && correctionTexts.length > 0 && (
        <ToggleRow
          title={t('pantry.form.remember')}
          subtitle={correctionTexts.join(' · ')}
          value={remembersCorrections}
          onChange={onChangeRemembers}
        />
      )}
    </RowGroup>
  );
}
