import { listExpiredItems } from '@thyme-left/domain/pantry';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Column } from '../components/common/Column';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { VirtualList } from '../components/common/VirtualList';
import { CorrectDateSheet } from '../components/pantry/CorrectDateSheet';
import { ExpiredItemCard } from '../components/pantry/ExpiredItemCard';
import { SPACE } from '../constants/theme';
import { usePantryItems } from '../hooks/usePantry';
import { usePantryCommands } from '../hooks/usePantryCommands';
import { useToday } from '../hooks/useStoreValue';

export function ExpiredReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const commands = usePantryCommands();
  const items = listExpiredItems(usePantryItems(), useToday());
  const [redatedItem, setRedatedItem] = useState(null);

  if (items.length === 0) {
    return (
      <Screen title={t('pantry.review.title')}>
        <EmptyState
          emoji="✨"
          sideEmojis={['🥬', '🍎', '🧀', '🥕']}
          title={t('pantry.review.doneTitle')}
          message={t('pantry.review.doneMessage')}
          actionLabel={t('common.done')}
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  const header = (
    <Column gap="xs">
      <AppText role="heading" variant="title">
        {t('pantry.toCheck', { count: items.length })}
      </AppText>
      <AppText color="secondaryText">{t('pantry.review.message')}</AppText>
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      title={t('pantry.review.title')}
      footer={
        <Button
          grows
          variant="secondary"
          icon="trash-outline"
          label={t('pantry.review.discardAll', { count: items.length })}
          onPress={() => commands.finishItems(items, 'discarded')}
        />
      }
    >
      <VirtualList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ExpiredItemCard item={item} onCorrectDate={setRedatedItem} />}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
      />
      {redatedItem && <CorrectDateSheet item={redatedItem} onClose={() => setRedatedItem(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg },
});
