import { prepareFoodSuggestions } from '@thyme-left/domain/foods';
import { createPlainDraft } from '@thyme-left/domain/nutrition';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { EntrySheet } from '../components/nutrition/entry/EntrySheet';
import { DraftSearch } from '../components/nutrition/search/DraftSearch';
import { TargetMealBar } from '../components/nutrition/search/TargetMealBar';
import { useEntryCommands } from '../hooks/useEntryCommands';
import { useIdleCallback } from '../hooks/useIdleCallback';

/** Adds entries to the date and meal of its params. It stays open, since a meal is often several foods. */
export function LogFoodScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { date, meal } = route.params;
  const { saveEntry } = useEntryCommands();
  const [query, setQuery] = useState('');
  const [openEntry, setOpenEntry] = useState(null);
  // On a small phone, a footer above the keyboard would cover the results.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  useIdleCallback(prepareFoodSuggestions);

  const openDraft = useCallback((draft) => setOpenEntry({ ...draft, date, meal }), [date, meal]);
  const openPlainDraft = () => openDraft(createPlainDraft(query));
  const addDraft = useCallback((draft) => saveEntry({ ...draft, date, meal }), [saveEntry, date, meal]);

  const footer = (
    <>
      <Button grows variant="secondary" label={t('nutrition.search.enterCalories')} onPress={openPlainDraft} />
      <Button grows variant="tonal" label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
  const header = (
    <TargetMealBar date={date} meal={meal} onChangeMeal={(otherMeal) => navigation.setParams({ meal: otherMeal })} />
  );

  return (
    <Screen isScrollable={false} title={t(`nutrition.addTo.${meal}`)} footer={!isKeyboardVisible && footer}>
      <DraftSearch
        header={header}
        query={query}
        onChangeQuery={setQuery}
        onOpen={openDraft}
        onAdd={addDraft}
        onEnterCalories={openPlainDraft}
      />
      {openEntry && <EntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </Screen>
  );
}
