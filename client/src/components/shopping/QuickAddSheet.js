import { prepareFoodSuggestions } from '@thyme-left/domain/foods';
import { suggestItems } from '@thyme-left/domain/pantry';
import { applySuggestion, omitListedFoods, parseEntries } from '@thyme-left/domain/shopping';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useIdleCallback } from '../../hooks/useIdleCallback';
import { useFoodDefaults } from '../../hooks/usePantry';
import { usePendingCallback } from '../../hooks/usePendingCallback';
import { useQuickAddItems } from '../../hooks/useQuickAddItems';
import { useServices } from '../../hooks/useRuntime';
import { useAddFoods, useListLines } from '../../hooks/useShoppingLists';
import { Column } from '../common/Column';
import { IconButton } from '../common/IconButton';
import { SectionHeading } from '../common/SectionHeading';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { FoodChips } from './FoodChips';
import { LowStaples } from './LowStaples';

const MAX_USUAL_FOOD_COUNT = 12;
const MAX_ROW_COUNT = 4;
const MAX_QUOTED_LENGTH = 30;

/** Adds typed, pasted or suggested foods to a list, and stays open for the next one. */
export function QuickAddSheet({ listId, onClose }) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const addFoods = useAddFoods(listId);
  const lines = useListLines(listId);
  const foodDefaults = useFoodDefaults();
  const usualFoods = omitListedFoods(useQuickAddItems(), lines).slice(0, MAX_USUAL_FOOD_COUNT);
  const [text, setText] = useState('');
  const [isErrorShown, setIsErrorShown] = useState(false);
  const { entries, error } = useMemo(() => parseEntries(text, locale), [text, locale]);
  const suggestions = entries.length === 1 ? suggestItems(entries[0].name, foodDefaults) : [];
  useIdleCallback(prepareFoodSuggestions);

  function changeText(nextText) {
    setText(nextText);
    setIsErrorShown(false);
  }

  async function submitFoods(foods) {
    if (await addFoods(foods)) {
      changeText('');
    }
  }

  const [submitText] = usePendingCallback(() => (error ? setIsErrorShown(true) : submitFoods(entries)));

  return (
    <Sheet title={t('shopping.add.title')} onClose={onClose}>
      <TextField
        autoFocus
        // A single-line field would join the lines of a pasted list into one entry.
        multiline
        rows={Math.min(text.split('\n').length, MAX_ROW_COUNT)}
        inputStyle={styles.input}
        submitBehavior="submit"
        enterKeyHint="done"
        autoCapitalize="none"
        label={t('shopping.add.label')}
        placeholder={t('shopping.add.placeholder')}
        value={text}
        error={isErrorShown && formatError(error, t)}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        trailing={
          <IconButton
            icon="add-circle"
            color="primary"
            size={32}
            label={t('shopping.add.submit')}
            onPress={submitText}
            style={styles.submit}
          />
        }
      />
      <Column gap="md" style={styles.suggestions}>
        {text.trim() === '' ? (
          <>
            <LowStaples lines={lines} onAdd={submitFoods} />
            <SectionHeading title={t('shopping.add.usual')} />
            <FoodChips foods={usualFoods} onSelect={(food) => submitFoods([food])} />
          </>
        ) : (
          <FoodChips foods={suggestions} onSelect={(food) => submitFoods([applySuggestion(entries[0], food)])} />
        )}
      </Column>
    </Sheet>
  );
}

function formatError({ key, text }, t) {
  return text ? t('shopping.errors.entryInvalid', { text: text.slice(0, MAX_QUOTED_LENGTH), message: t(key) }) : t(key);
}

const styles = StyleSheet.create({
  input: { minHeight: 0, alignSelf: 'center' },
  // The reserved height prevents a layout shift as the suggestions change.
  suggestions: { minHeight: 320 },
  submit: { marginRight: -SPACE.sm },
});
