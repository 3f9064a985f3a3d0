import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleValue } from '../../../utils/toggleValue';
import { IconButton } from '../../common/IconButton';
import { SelectionActions } from './SelectionActions';

/**
 * Holds the pantry's selection mode. selectedIds is null outside it, and barProps then leaves the screen's bars as they
 * are. Actions apply only to the selected items that are among visibleItems.
 */
export function useItemSelection(visibleItems) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedIds, setSelectedIds] = useState(null);
  const toggleItem = useCallback((item) => setSelectedIds((ids) => toggleValue(ids ?? [], item.id)), []);
  const stopSelecting = () => setSelectedIds(null);

  useEffect(() => navigation.addListener('blur', () => setSelectedIds(null)), [navigation]);

  const selectedIdSet = new Set(selectedIds);
  const selectedItems = visibleItems.filter((item) => selectedIdSet.has(item.id));
  const barProps = selectedIds && {
    title: t('pantry.selection.title', { count: selectedItems.length }),
    leading: <IconButton icon="close" label={t('pantry.selection.stop')} onPress={stopSelecting} />,
    trailing: (
      <IconButton
        icon="checkmark-done"
        label={t('pantry.selection.all')}
        onPress={() => setSelectedIds(visibleItems.map((item) => item.id))}
      />
    ),
    footer: <SelectionActions items={selectedItems} onFinish={stopSelecting} />,
  };

  return { selectedIds, toggleItem, startSelecting: () => setSelectedIds((ids) => ids ?? []), barProps };
}
