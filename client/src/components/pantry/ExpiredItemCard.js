import { canExtendExpiry } from '@thyme-left/domain/pantry';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { usePantryCommands } from '../../hooks/usePantryCommands';
import { useToday } from '../../hooks/useStoreValue';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { ItemRow } from './ItemRow';

// The button width of the longer label at textScale 1. A shared flexBasis aligns the buttons across cards.
const KEEP_BUTTON_WIDTH = 132;

/** An expired item with its three actions. High-risk food gets "Correct the date" instead of "Still good". */
export function ExpiredItemCard({ item, onCorrectDate }) {
  const { t } = useTranslation();
  const { textScale } = useLayout();
  const today = useToday();
  const commands = usePantryCommands();
  const keepAnswer = canExtendExpiry(item, today)
    ? { label: t('pantry.actions.stillGood'), onPress: () => commands.extendItem(item) }
    : { label: t('pantry.actions.correctDate'), onPress: () => onCorrectDate(item) };
  const answers = [
    { variant: 'tonal', label: t('pantry.actions.used'), onPress: () => commands.finishItems([item], 'used') },
    {
      variant: 'danger',
      label: t('pantry.actions.discarded'),
      onPress: () => commands.finishItems([item], 'discarded'),
    },
    { variant: 'secondary', style: [styles.answer, { flexBasis: KEEP_BUTTON_WIDTH * textScale }], ...keepAnswer },
  ];

  return (
    <Card isFlush style={styles.card}>
      <ItemRow item={item} today={today} />
      <Row wraps style={styles.answers}>
        {answers.map((answer) => (
          <Button
            key={answer.variant}
            isSmall
            grows
            aria-label={`${answer.label}, ${item.name}`}
            style={styles.answer}
            {...answer}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.md, paddingTop: SPACE.xs },
  answers: { gap: 6, paddingHorizontal: 14, paddingBottom: 14 },
  answer: { paddingHorizontal: SPACE.sm },
});
