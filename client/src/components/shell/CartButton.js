import { useNavigation } from '@react-navigation/native';
import { MAIN_LIST_ID } from '@thyme-left/domain/shopping';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SPACE } from '../../constants/theme';
import { useRemainingCount } from '../../hooks/useShoppingLists';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

const MAX_SHOWN_COUNT = 99;

export function CartButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useRemainingCount(MAIN_LIST_ID);

  return (
    <IconButton
      icon="cart-outline"
      size={26}
      label={t('common.navigation.cart', { count })}
      onPress={() => navigation.navigate('Shopping')}
    >
      {count > 0 && (
        <View style={styles.count}>
          <AppText variant="micro" color="onPrimary" maxScale={1}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const useStyles = createStylesHook((colors) => ({
  count: {
    position: 'absolute',
    top: 1,
    right: 0,
    minWidth: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
