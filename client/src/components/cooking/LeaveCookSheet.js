import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCookCommands } from '../../hooks/useCookCommands';
import { MenuSheet } from '../common/MenuSheet';

export function LeaveCookSheet({ recipeId, onFinish, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stopCooking } = useCookCommands();

  function stopAndLeave() {
    navigation.goBack();
    stopCooking(recipeId);
  }

  const getTexts = (key) => ({ label: t(`cooking.leave.${key}`), subtitle: t(`cooking.leave.${key}Hint`) });
  const items = [
    { ...getTexts('keep'), icon: 'time-outline', onPress: () => navigation.goBack() },
    { ...getTexts('finish'), icon: 'checkmark-circle-outline', onPress: onFinish },
    { ...getTexts('stop'), icon: 'stop-circle-outline', isDestructive: true, onPress: stopAndLeave },
  ];

  return <MenuSheet title={t('cooking.leave.title')} items={items} onClose={onClose} />;
}
