import { useNavigation } from '@react-navigation/native';
import { MAIN_LIST_ID } from '@thyme-left/domain/shopping';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRemainingCount } from '../../hooks/useShoppingLists';
import { CountBadge } from '../common/CountBadge';
import { IconButton } from '../common/IconButton';

export function CartButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useRemainingCount(MAIN_LIST_ID);

  return (
    <IconButton
      icon="cart-outline"
      size={26}
      label={t('common.navigation.cart', { count })}
      onPress={() => navigation.navigate('Shopping')}
    >
      <CountBadge count={count} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: { top: 1, right: 0 },
});
