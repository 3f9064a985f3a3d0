import { estimateTotal, listUnstockedBasics } from '@thyme-left/domain/shopping';
import { useState } from 'react';
import { usePantryItems } from '../../../hooks/usePantry';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { formatRoundedMoney } from '../../../utils/shoppingText';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { BasicsSheet } from './BasicsSheet';

/** Below this line count, a bulk move saves no taps. */
const MIN_LINE_COUNT = 3;

/** Links to the oils, spices and other basics among lines that the user may own without having logged them. */
export function BasicsCheck({ lines }) {
  const { t, format } = useTextContext();
  const pantryItems = usePantryItems();
  const [isOpen, setIsOpen] = useState(false);
  const basicLines = listUnstockedBasics(lines, pantryItems);
  const total = formatRoundedMoney(estimateTotal(basicLines).total, format);

  return (
    <>
      {basicLines.length >= MIN_LINE_COUNT && (
        <RowGroup>
          <ListRow
            emoji="🧂"
            title={t('shopping.basics.title')}
            subtitle={t('shopping.basics.summary', { count: basicLines.length, total })}
            onPress={() => setIsOpen(true)}
          />
        </RowGroup>
      )}
      {isOpen && <BasicsSheet lines={basicLines} onClose={() => setIsOpen(false)} />}
    </>
  );
}
