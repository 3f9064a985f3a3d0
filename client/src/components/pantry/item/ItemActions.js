import {
  canExtendExpiry,
  canOpenBatch,
  extendExpiry,
  getDaysLeft,
  getItemRisk,
  getThawLocation,
  isExpired,
  moveBatch,
  toOpenedBatch,
} from '@thyme-left/domain/pantry';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { usePantryCommands } from '../../../hooks/usePantryCommands';
import { useToday } from '../../../hooks/useStoreValue';
import { formatItemQuantity, formatShelfLife } from '../../../utils/pantryText';
import { Row } from '../../common/Row';
import { CorrectDateSheet } from '../CorrectDateSheet';
import { ItemActionTile } from './ItemActionTile';
import { usePartialThawQty } from './usePartialThawQty';

/** The actions for a batch that is in stock. A tile that changes the date shows the result. */
export function ItemActions({ item, onRemove }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const commands = usePantryCommands();
  const partialThawQty = usePartialThawQty(item);
  const [isCorrectingDate, setIsCorrectingDate] = useState(false);
  const isFrozen = item.location === 'freezer';
  const canExtend = canExtendExpiry(item, today);

  function describeOutcome({ expiresOn, location }) {
    if (!expiresOn || expiresOn <= today) {
      return null;
    }
    const duration = formatShelfLife(getDaysLeft(expiresOn, today), t);
    return t(location === 'fridge' && item.location !== 'fridge' ? 'pantry.keepsChilled' : 'pantry.keeps', {
      duration,
    });
  }

  function createMoveTile(key, emoji, location) {
    return {
      key,
      emoji,
      caption: describeOutcome(moveBatch(item, location, today)),
      onPress: () => commands.moveItems([item], location),
    };
  }

  async function discardItem() {
    if (await commands.finishItems([item], 'discarded')) {
      onRemove();
    }
  }

  const tiles = compact([
    canExtend && {
      key: 'stillGood',
      emoji: '👍',
      caption: describeOutcome(extendExpiry(item, today)),
      onPress: () => commands.extendItem(item),
    },
    !canExtend &&
      isExpired(item, today) && { key: 'correctDate', emoji: '📅', onPress: () => setIsCorrectingDate(true) },
    canOpenBatch(item) &&
      !isExpired(item, today) && {
        key: 'open',
        emoji: '✂️',
        caption: describeOutcome(toOpenedBatch(item, today)),
        onPress: () => commands.openItem(item),
      },
    partialThawQty && {
      key: 'thawPart',
      emoji: '🍽️',
      label: t('pantry.actions.thawPart', { quantity: formatItemQuantity(item, { t, format }, partialThawQty) }),
      caption: t('pantry.plannedAmount'),
      onPress: () => commands.thawItemPart(item, partialThawQty),
    },
    isFrozen && createMoveTile(partialThawQty ? 'thawAll' : 'thaw', '💧', getThawLocation(item)),
    !isFrozen && !isExpired(item, today) && getItemRisk(item) !== 'stable' && createMoveTile('freeze', '🧊', 'freezer'),
    !item.recipeId && { key: 'addToList', emoji: '🛒', onPress: () => commands.addToList([item]) },
    { key: 'discarded', emoji: '🗑️', onPress: discardItem },
  ]);

  return (
    <Row wraps align="stretch">
      {tiles.map(({ key, ...tileProps }) => (
        <ItemActionTile key={key} label={t(`pantry.actions.${key}`)} {...tileProps} />
      ))}
      {isCorrectingDate && <CorrectDateSheet item={item} onClose={() => setIsCorrectingDate(false)} />}
    </Row>
  );
}
