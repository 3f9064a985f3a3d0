import { MAIN_LIST_ID } from '@thyme-left/domain/shopping';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/common/Button';
import { Column } from '../components/common/Column';
import { DeferredContent } from '../components/common/DeferredContent';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { SyncStoppedNotice } from '../components/household/SyncStoppedNotice';
import { AisleList } from '../components/shopping/AisleList';
import { LowStaples } from '../components/shopping/LowStaples';
import { LineRow } from '../components/shopping/line/LineRow';
import { LineSheet } from '../components/shopping/line/LineSheet';
import { BasicsCheck } from '../components/shopping/list/BasicsCheck';
import { EmptyList } from '../components/shopping/list/EmptyList';
import { ListSheets } from '../components/shopping/list/ListSheets';
import { ListSummary } from '../components/shopping/list/ListSummary';
import { ListTabs } from '../components/shopping/list/ListTabs';
import { PlanUpdateNotice } from '../components/shopping/list/PlanUpdateNotice';
import { RunButton } from '../components/shopping/list/RunButton';
import { StockCheck } from '../components/shopping/list/StockCheck';
import { UnshoppedWeeks } from '../components/shopping/list/UnshoppedWeeks';
import { SPACE } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useLiveSync } from '../hooks/useLiveSync';
import { useAddFoods, useListLines, useShoppingDate, useShoppingList } from '../hooks/useShoppingLists';
import { getListName } from '../utils/shoppingText';

export function ShoppingListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const list = useShoppingList(route.params?.listId);
  const lines = useListLines(list.id);
  const shoppingDate = useShoppingDate(lines);
  const addFoods = useAddFoods(list.id);
  const bottomInset = useBottomInset();
  const [sheetName, setSheetName] = useState(null);
  const [openLine, setOpenLine] = useState(null);
  const hasLines = lines.length > 0;
  const followsPlan = list.planDates.length > 0;
  const selectList = (listId) => navigation.setParams({ listId });
  useLiveSync();

  const header = (
    <Column gap="md" style={styles.section}>
      <ListTabs listId={list.id} onSelect={selectList} />
      <SyncStoppedNotice />
      {hasLines && <ListSummary list={list} lines={lines} onPress={() => setSheetName('budget')} />}
      <DeferredContent>{followsPlan && <PlanUpdateNotice list={list} />}</DeferredContent>
      {list.id === MAIN_LIST_ID && <UnshoppedWeeks planDates={list.planDates} />}
      {!hasLines && <EmptyList planDates={list.planDates} onOpenSheet={setSheetName} />}
      <BasicsCheck lines={lines} />
      {followsPlan && <StockCheck planDates={list.planDates} />}
    </Column>
  );
  const suggestions = (
    <Column style={[styles.section, !hasLines && { paddingBottom: bottomInset }]}>
      <DeferredContent>
        <LowStaples lines={lines} onAdd={addFoods} />
      </DeferredContent>
    </Column>
  );
  const buttons = hasLines && (
    <>
      <Button variant="secondary" icon="add" label={t('common.add')} onPress={() => setSheetName('add')} />
      <RunButton listId={list.id} onFinish={() => setSheetName('finish')} />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      title={getListName(list, t)}
      trailing={<IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setSheetName('menu')} />}
      footer={buttons}
    >
      <AisleList
        lines={lines}
        renderLine={(line) => <LineRow line={line} shoppingDate={shoppingDate} onOpen={setOpenLine} />}
        header={header}
        footer={suggestions}
      />
      {openLine && (
        <LineSheet lines={lines} lineId={openLine.id} shoppingDate={shoppingDate} onClose={() => setOpenLine(null)} />
      )}
      <ListSheets
        sheetName={sheetName}
        list={list}
        lines={lines}
        onOpenSheet={setSheetName}
        onSelectList={selectList}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACE.lg },
});
