import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { useGroceryRun, useRemainingCount } from '../../../hooks/useShoppingLists';
import { Button } from '../../common/Button';

/** Starts or resumes the run of a list. With everything checked and no run, it calls onFinish instead. */
export function RunButton({ listId, onFinish }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const isRunning = useGroceryRun()?.listId === listId;
  const remainingCount = useRemainingCount(listId);

  async function openRun() {
    if (await runAction((actions) => actions.shopping.startRun(listId))) {
      navigation.navigate('GroceryRun');
    }
  }

  if (remainingCount === 0 && !isRunning) {
    return <Button grows icon="bag-check" label={t('shopping.finish.open')} onPress={onFinish} />;
  }
  return (
    <Button grows icon="walk" label={t(isRunning ? 'shopping.run.resume' : 'shopping.run.start')} onPress={openRun} />
  );
}
