import { getFoodById } from '@thyme-left/domain/foods';
import { listPackOptions } from '@thyme-left/domain/shopping';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { Button } from '../../common/Button';
import { FormTextField } from '../../common/FormTextField';
import { Row } from '../../common/Row';
import { SelectField } from '../../common/SelectField';
import { Sheet } from '../../common/Sheet';
import { PriceField } from '../PriceField';
import { usePackForm } from './usePackForm';

export function PackSheet({ line, onClose }) {
  const { t, format } = useTextContext();
  const { control, setValue, submitPack } = usePackForm(line, onClose);
  const [packName, sizeUnit] = useWatch({ control, name: ['name', 'unit'] });
  const { names, units } = listPackOptions(getFoodById(line.item.foodId));
  const toOption = (unit) => ({ value: unit, label: format.formatUnit(unit) });

  return (
    <Sheet
      title={t('shopping.pack.title')}
      subtitle={t('shopping.pack.subtitle', { name: line.item.name })}
      footer={<Button grows label={t('common.save')} onPress={submitPack} />}
      onClose={onClose}
    >
      <PriceField
        control={control}
        name="price"
        label={t('shopping.pack.price', { pack: format.formatUnit(packName) })}
      />
      <SelectField
        label={t('shopping.pack.name')}
        options={names.map(toOption)}
        value={packName}
        onChange={(name) => setValue('name', name)}
      />
      {packName !== 'item' && (
        <Row align="flex-start">
          <FormTextField
            selectTextOnFocus
            control={control}
            name="size"
            label={t('shopping.pack.size')}
            inputMode="decimal"
            style={styles.field}
          />
          <SelectField
            label={t('shopping.pack.unit')}
            options={units.map(toOption)}
            value={sizeUnit}
            onChange={(unit) => setValue('unit', unit)}
            style={styles.field}
          />
        </Row>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
