import { useNavigation } from '@react-navigation/native';
import { findLowStockBatches, listBatches } from '@thyme-left/domain/pantry';
import { useTranslation } from 'react-i18next';
import { usePantryItems } from '../../../hooks/usePantry';
import { usePantryCommands } from '../../../hooks/usePantryCommands';
import { useToday } from '../../../hooks/useStoreValue';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { RowGroup } from '../../common/RowGroup';
import { Screen } from '../../common/Screen';
import { SectionHeading } from '../../common/SectionHeading';
import { AllergenNotice } from '../AllergenNotice';
import { LowThresholdRow } from '../LowThresholdRow';
import { ReminderHint } from '../ReminderHint';
import { useItemSheets } from '../useItemSheets';
import { BatchList } from './BatchList';
import { ExpiredNotice } from './ExpiredNotice';
import { ItemActions } from './ItemActions';
import { ItemPlannedMeals } from './ItemPlannedMeals';
import { ItemRecipes } from './ItemRecipes';
import { ItemSummaryCard } from './ItemSummaryCard';

export function ItemDetails({ item, onRemove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const commands = usePantryCommands();
  const batches = listBatches(usePantryItems(), item);
  const { startConsuming, startDeleting, itemSheet } = useItemSheets(onRemove);

  const footer =
    item.qty > 0 ? (
      <>
        <Button
          grows
          variant="secondary"
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ItemForm', { itemId: item.id })}
        />
        <Button
          grows
          icon="checkmark-circle-outline"
          label={t('pantry.actions.use')}
          onPress={() => startConsuming(item)}
        />
      </>
    ) : (
      <>
        <Button
          grows
          variant="secondary"
          label={t('pantry.actions.restock')}
          onPress={() => navigation.replace('ItemForm', { draft: { name: item.name, foodId: item.foodId } })}
        />
        <Button
          grows
          icon="cart-outline"
          label={t('pantry.actions.addToList')}
          onPress={() => commands.addToList([item])}
        />
      </>
    );

  return (
    <Screen
      title={t(`foods.categories.${item.category}`)}
      trailing={<IconButton icon="trash-outline" label={t('common.delete')} onPress={() => startDeleting(item)} />}
      footer={footer}
    >
      <ItemSummaryCard item={item} isLow={findLowStockBatches(batches, today).size > 0} />
      <AllergenNotice item={item} />
      <ExpiredNotice item={item} />
      {item.qty > 0 && <ItemActions item={item} onRemove={onRemove} />}
      <BatchList batches={batches} selectedId={item.id} onSelect={(itemId) => navigation.setParams({ itemId })} />
      <ItemPlannedMeals item={item} batches={batches} />
      <ItemRecipes item={item} />
      <SectionHeading title={t('reminders.title')} />
      <RowGroup>
        <LowThresholdRow item={item} onChange={(lowThreshold) => commands.updateItem(item, { lowThreshold })} />
      </RowGroup>
      {item.qty > 0 && <ReminderHint expiresOn={item.expiresOn} />}
      {itemSheet}
    </Screen>
  );
}
