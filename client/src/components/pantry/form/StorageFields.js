import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../common/FieldFrame';
import { SegmentedControl } from '../../common/SegmentedControl';
import { AmountFields } from '../AmountFields';
import { listLocationOptions } from '../locationOptions';
import { ExpiryField } from './ExpiryField';

/** The quantity, unit, location and expiry of the item form. */
export function StorageFields({ form }) {
  const { t } = useTranslation();
  const { preview, errors, setFields } = form;

  return (
    <>
      <AmountFields
        label={t('pantry.form.quantity')}
        text={form.qtyText}
        unit={preview.unit}
        error={errors.qty && t(errors.qty.message)}
        onChangeText={(qty) => setFields({ qty })}
        onChangeUnit={(unit) => setFields({ unit })}
      />
      <FieldFrame label={t('pantry.form.location')}>
        <SegmentedControl
          label={t('pantry.form.location')}
          options={listLocationOptions(t)}
          value={preview.location}
          onChange={(location) => setFields({ location })}
        />
      </FieldFrame>
      <ExpiryField form={form} />
    </>
  );
}
