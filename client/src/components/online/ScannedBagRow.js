import { getFoodPicture } from '@thyme-left/domain/foods';
import { resolveItemDefaults } from '@thyme-left/domain/pantry';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { useFoodDefaults } from '../../hooks/usePantry';
import { useRunAction } from '../../hooks/useRunAction';
import { useScanWarning } from '../../hooks/useScanWarning';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Stepper } from '../common/Stepper';

const MAX_PACK_COUNT = 24;

export function ScannedBagRow({ draft, count: storedCount }) {
  const { t } = useTranslation();
  const { formatExactQuantity } = useFormat();
  const { isLargeText, isNarrow } = useLayout();
  const runAction = useRunAction();
  const [count, showDuringWrite] = useOptimisticValue(storedCount);
  const warning = useScanWarning(draft);
  const { qty, unit, location, shelfDays } = resolveItemDefaults(draft, useFoodDefaults());
  const facts = [
    formatExactQuantity(qty, unit),
    t(`foods.locations.${location}`),
    shelfDays === null && t('online.scanner.bag.undated'),
  ];
  const isStacked = isLargeText || isNarrow;

  function changeCount(newCount) {
    const feedback = newCount === 0 ? { message: t('online.scanner.bag.removed'), canUndo: true } : {};
    const writePromise = runAction((actions) => actions.online.setBagCount(draft.barcode, newCount), feedback);
    showDuringWrite(newCount, writePromise);
  }

  const stepper = <Stepper label={draft.name} value={count} min={0} max={MAX_PACK_COUNT} onChange={changeCount} />;

  return (
    <View>
      <ListRow
        emoji={getFoodPicture(draft)}
        title={draft.name}
        subtitle={facts.filter(Boolean).join(' · ')}
        trailing={!isStacked && stepper}
      />
      {isStacked && <View style={[styles.belowRow, styles.stackedStepper]}>{stepper}</View>}
      {warning && <Notice tone="danger" message={warning} style={styles.belowRow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stackedStepper: { alignSelf: 'flex-end' },
  belowRow: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
});
