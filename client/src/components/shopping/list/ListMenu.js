import { useNavigation } from '@react-navigation/native';
import { MAIN_LIST_ID } from '@thyme-left/domain/shopping';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { getListName } from '../../../utils/shoppingText';
import { MenuSheet } from '../../common/MenuSheet';
import { useListExport } from './useListExport';

/** The commands of a list. onOpenSheet receives the name of one of ListSheets. */
export function ListMenu({ list, lines, onOpenSheet, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const title = getListName(list, t);
  const { copyList, shareList, printList } = useListExport(title, lines);
  const hasLines = lines.length > 0;
  const isOwnList = list.id !== MAIN_LIST_ID;

  function clearList() {
    runAction((actions) => actions.shopping.clearList(list.id), {
      message: t('shopping.lists.cleared'),
      canUndo: true,
    });
  }

  function deleteList() {
    runAction((actions) => actions.shopping.deleteList(list.id), {
      message: t('shopping.lists.deleted'),
      canUndo: true,
    });
  }

  const items = [
    lines.some((line) => line.checked) && {
      icon: 'bag-check-outline',
      label: t('shopping.finish.open'),
      onPress: () => onOpenSheet('finish'),
    },
    { icon: 'albums-outline', label: t('shopping.templates.use'), onPress: () => onOpenSheet('templates') },
    hasLines && {
      icon: 'bookmark-outline',
      label: t('shopping.templates.save'),
      onPress: () => onOpenSheet('saveTemplate'),
    },
    hasLines && { icon: 'copy-outline', label: t('shopping.export.copy'), onPress: copyList },
    hasLines && { icon: 'share-outline', label: t('shopping.export.share'), onPress: shareList },
    hasLines && { icon: 'print-outline', label: t('shopping.export.print'), onPress: printList },
    { icon: 'wallet-outline', label: t('shopping.budget.open'), onPress: () => navigation.navigate('Budget') },
    { icon: 'swap-vertical', label: t('shopping.aisles.title'), onPress: () => navigation.navigate('AisleOrder') },
    { icon: 'add-circle-outline', label: t('shopping.lists.new'), onPress: () => onOpenSheet('newList') },
    isOwnList && { icon: 'pencil', label: t('shopping.lists.rename'), onPress: () => onOpenSheet('rename') },
    hasLines && {
      icon: 'close-circle-outline',
      label: t('shopping.lists.clear'),
      isDestructive: true,
      onPress: clearList,
    },
    isOwnList && { icon: 'trash-outline', label: t('shopping.lists.delete'), isDestructive: true, onPress: deleteList },
  ];

  return <MenuSheet title={title} items={items} onClose={onClose} />;
}
