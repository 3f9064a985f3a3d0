import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useRunAction } from '../../../hooks/useRunAction';
import { useListLines, useShoppingList } from '../../../hooks/useShoppingLists';
import { useToday } from '../../../hooks/useStoreValue';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { IconButton } from '../../common/IconButton';
import { MenuSheet } from '../../common/MenuSheet';
import { Screen } from '../../common/Screen';
import { SyncStoppedNotice } from '../../household/SyncStoppedNotice';
import { AisleList } from '../AisleList';
import { QuickAddSheet } from '../QuickAddSheet';
import { LineSheet } from '../line/LineSheet';
import { FinishRunSheet } from './FinishRunSheet';
import { RunProgress } from './RunProgress';
import { RunRow } from './RunRow';

/** The run screen while the list with listId is being shopped. */
export function ActiveRun({ listId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const today = useToday();
  const list = useShoppingList(listId);
  const lines = useListLines(listId);
  const [sheetName, setSheetName] = useState(null);
  const [openLine, setOpenLine] = useState(null);
  const [isCartHidden, setIsCartHidden] = useState(false);
  const remainingLines = useMemo(() => lines.filter((line) => !line.checked), [lines]);
  const hasCheckedLines = remainingLines.length < lines.length;
  const closeSheet = () => setSheetName(null);

  async function endRun() {
    if (await runAction((actions) => actions.shopping.cancelRun(), { message: t('shopping.run.ended') })) {
      navigation.goBack();
    }
  }

  function checkAllLines() {
    runAction((actions) => actions.shopping.checkAllLines(listId), {
      message: t('shopping.run.allChecked'),
      canUndo: true,
    });
  }

  const menuItems = [
    {
      icon: isCartHidden ? 'eye-outline' : 'eye-off-outline',
      label: t(isCartHidden ? 'shopping.run.showChecked' : 'shopping.run.hideChecked'),
      onPress: () => setIsCartHidden(!isCartHidden),
    },
    remainingLines.length > 0 && {
      icon: 'checkmark-done',
      label: t('shopping.run.checkAll'),
      onPress: checkAllLines,
    },
    {
      icon: 'stop-circle-outline',
      label: t('shopping.run.end'),
      subtitle: t('shopping.run.endSubtitle'),
      onPress: endRun,
    },
  ];
  const footer = (
    <>
      <Button variant="secondary" icon="add" label={t('common.add')} onPress={() => setSheetName('add')} />
      {hasCheckedLines ? (
        <Button grows icon="checkmark" label={t('shopping.run.finish')} onPress={() => setSheetName('finish')} />
      ) : (
        <Button grows variant="secondary" label={t('shopping.run.end')} onPress={endRun} />
      )}
    </>
  );
  const completionCard = (
    <View style={styles.listSection}>
      <EmptyState
        emoji="🛒"
        sideEmojis={['🎉', '✨']}
        title={t('shopping.run.doneTitle')}
        message={t('shopping.run.doneMessage')}
      />
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      title={t('shopping.run.title')}
      trailing={<IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setSheetName('menu')} />}
      footer={footer}
    >
      <RunProgress list={list} lines={lines} />
      <AisleList
        lines={isCartHidden ? remainingLines : lines}
        renderLine={(line) => <RunRow line={line} onOpen={setOpenLine} />}
        header={<SyncStoppedNotice style={styles.listSection} />}
        footer={hasCheckedLines && remainingLines.length === 0 ? completionCard : null}
      />
      {openLine && (
        <LineSheet lines={lines} lineId={openLine.id} shoppingDate={today} onClose={() => setOpenLine(null)} />
      )}
      {sheetName === 'menu' && <MenuSheet title={t('shopping.run.title')} items={menuItems} onClose={closeSheet} />}
      {sheetName === 'add' && <QuickAddSheet listId={listId} onClose={closeSheet} />}
      {sheetName === 'finish' && (
        <FinishRunSheet listId={listId} onClose={closeSheet} onFinished={() => navigation.goBack()} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listSection: { marginTop: SPACE.lg },
});
