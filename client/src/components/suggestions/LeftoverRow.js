import { getDaysLeft, getItemPicture } from '@thyme-left/domain/pantry';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCookCommands } from '../../hooks/useCookCommands';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useStoreValue';
import { formatDaysLeft, formatItemQuantity } from '../../utils/pantryText';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { PictureTile } from '../common/PictureTile';
import { UsedAmountSheet } from '../pantry/UsedAmountSheet';
import { RecipeThumbnail } from '../recipes/RecipeThumbnail';

/** In any other unit the size of a serving is unknown, so the row asks for the amount. */
const SERVING_UNITS = ['item', 'slice'];

export function LeftoverRow({ item, recipe }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { eatLeftovers } = useCookCommands();
  const daysLeft = getDaysLeft(item.expiresOn, useToday());
  const [isAskingAmount, setIsAskingAmount] = useState(false);
  const eatServing = () => (SERVING_UNITS.includes(item.unit) ? eatLeftovers(item) : setIsAskingAmount(true));

  return (
    <>
      <ListRow
        leading={recipe ? <RecipeThumbnail recipe={recipe} size={44} /> : <PictureTile emoji={getItemPicture(item)} />}
        title={item.name}
        subtitle={`${formatItemQuantity(item, { t, format })} · ${formatDaysLeft(daysLeft, t)}`}
        detail={
          <Button
            isSmall
            variant="tonal"
            label={t('cooking.leftovers.eat')}
            aria-label={t('cooking.leftovers.eatLabel', { name: item.name })}
            onPress={eatServing}
          />
        }
      />
      {isAskingAmount && (
        <UsedAmountSheet
          item={item}
          onSubmit={(qty) => eatLeftovers(item, qty)}
          onClose={() => setIsAskingAmount(false)}
        />
      )}
    </>
  );
}
