import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../hooks/useRunAction';
import { openTab } from '../../navigation/openTab';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

/** The scanner's bottom buttons. packCount is the number of packs in the bag. */
export function ScannerActions({ packCount, isLookingUp, onTypeBarcode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const typeButtonProps = { icon: 'keypad-outline', label: t('online.scanner.manual.title'), onPress: onTypeBarcode };

  async function addBagToPantry() {
    const message = (items) => t('online.scanner.bag.added', { count: items.length });
    if (await runAction((actions) => actions.online.addBagToPantry(), { message, canUndo: true })) {
      openTab(navigation, 'Pantry');
    }
  }

  if (packCount === 0) {
    return <Button grows isLoading={isLookingUp} variant="secondary" {...typeButtonProps} />;
  }
  return (
    <>
      <IconButton variant="outlined" {...typeButtonProps} />
      <Button
        grows
        isLoading={isLookingUp}
        label={t('online.scanner.bag.putAway', { count: packCount })}
        onPress={addBagToPantry}
      />
    </>
  );
}
