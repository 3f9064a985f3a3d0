import { getFoodPicture } from '@thyme-left/domain/foods';
import { createPriceTextSchema, estimateTotal, listNonFoodItemIds } from '@thyme-left/domain/shopping';
import { compact, uniq, xor } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { RADII } from '../../../constants/theme';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useRuntime';
import { useListLines, useRemainingCount, useTextContext } from '../../../hooks/useShoppingLists';
import { toggleValue } from '../../../utils/toggleValue';
import { ArtworkScene } from '../../common/ArtworkScene';
import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { createFormResolver } from '../../../utils/createFormResolver';
import { PriceField } from '../PriceField';
import { FreezerChecklist } from './FreezerChecklist';
import { UnrecognizedChecklist } from './UnrecognizedChecklist';

/** Confirms the end of a run, which records the paid total and moves the checked lines to the pantry. */
export function FinishRunSheet({ listId, onFinished, onClose }) {
  const { t, format } = useTextContext();
  const { locale } = useServices();
  const runAction = useRunAction();
  const checkedLines = useListLines(listId).filter((line) => line.checked);
  const remainingCount = useRemainingCount(listId);
  const [unfrozenItemIds, setUnfrozenItemIds] = useState([]);
  const [reclassifiedItemIds, setReclassifiedItemIds] = useState([]);
  const nonFoodItemIds = xor(listNonFoodItemIds(checkedLines), reclassifiedItemIds);
  const foodLines = checkedLines.filter((line) => !nonFoodItemIds.includes(line.item.id));
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(z.object({ total: createPriceTextSchema(locale) })),
    defaultValues: { total: '' },
  });

  const finishRun = handleSubmit(async ({ total }) => {
    const toast = { message: ({ count }) => t('shopping.finish.done', { count }), canUndo: true };
    const run = { listId, total, unfrozenItemIds, nonFoodItemIds };
    if (await runAction((actions) => actions.shopping.finishRun(run), toast)) {
      onFinished();
    }
  });

  return (
    <Sheet
      title={t('shopping.finish.title')}
      subtitle={compact([
        t('shopping.finish.subtitle', { count: foodLines.length }),
        remainingCount > 0 && t('shopping.finish.remaining', { count: remainingCount }),
      ]).join(' ')}
      footer={<Button grows icon="bag-check" label={t('shopping.finish.confirm')} onPress={finishRun} />}
      onClose={onClose}
    >
      <ArtworkScene
        emoji="🛍️"
        sideEmojis={uniq(checkedLines.map((line) => getFoodPicture(line.item)))}
        height={104}
        style={styles.artwork}
      />
      <PriceField
        control={control}
        name="total"
        label={t('shopping.finish.total')}
        hint={t('shopping.finish.totalHint')}
        placeholder={format.formatPriceInput(estimateTotal(checkedLines).total)}
      />
      <FreezerChecklist
        lines={checkedLines}
        unfrozenItemIds={unfrozenItemIds}
        onToggle={(itemId) => setUnfrozenItemIds(toggleValue(unfrozenItemIds, itemId))}
      />
      <UnrecognizedChecklist
        lines={checkedLines}
        nonFoodItemIds={nonFoodItemIds}
        onToggle={(itemId) => setReclassifiedItemIds(toggleValue(reclassifiedItemIds, itemId))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  artwork: { borderRadius: RADII.recipeCard },
});
