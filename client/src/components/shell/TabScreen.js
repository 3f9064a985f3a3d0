import { DrawerActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { CartButton } from './CartButton';

/** A Screen with the menu button and the cart in its top bar. */
export function TabScreen(screenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menuButton = (
    <IconButton
      icon="menu"
      size={26}
      label={t('common.navigation.openMenu')}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );

  return <Screen leading={menuButton} trailing={<CartButton />} {...screenProps} />;
}
