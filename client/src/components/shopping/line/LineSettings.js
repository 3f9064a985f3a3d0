import { AISLES } from '@thyme-left/domain/foods';
import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useRunAction } from '../../../hooks/useRunAction';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { DETAIL_SEPARATOR, formatPackSize } from '../../../utils/shoppingText';
import { Divider } from '../../common/Divider';
import { ListRow } from '../../common/ListRow';
import { SelectRow } from '../../common/SelectRow';
import { AISLE_PICTURES } from '../aislePictures';

/** The pack, aisle and note of a list item. onEdit receives 'pack' or 'note'. */
export function LineSettings({ item, onEdit }) {
  const textContext = useTextContext();
  const { t } = textContext;
  const runAction = useRunAction();

  return (
    <View style={styles.rows}>
      <Divider isInset />
      <ListRow
        icon="pricetag-outline"
        title={t('shopping.pack.title')}
        subtitle={formatPack(item.pack, textContext)}
        onPress={() => onEdit('pack')}
      />
      <SelectRow
        icon="storefront-outline"
        title={t('shopping.line.aisle')}
        options={AISLES.map((aisle) => ({
          value: aisle,
          label: t(`foods.aisles.${aisle}`),
          emoji: AISLE_PICTURES[aisle],
        }))}
        value={item.aisle}
        onChange={(aisle) => runAction((actions) => actions.shopping.setAisle(item.id, aisle))}
      />
      <ListRow
        icon="create-outline"
        title={t('shopping.line.note')}
        subtitle={item.note}
        onPress={() => onEdit('note')}
      />
    </View>
  );
}

function formatPack(pack, textContext) {
  const { t, format } = textContext;
  const hasPrice = pack !== null && pack.price !== null;
  const priceText = hasPrice
    ? t('shopping.pack.each', { price: format.formatMoney(pack.price) })
    : t('shopping.pack.none');
  return compact([priceText, formatPackSize(pack, textContext)]).join(DETAIL_SEPARATOR);
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACE.lg },
});
