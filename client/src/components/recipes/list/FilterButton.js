import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';

export function FilterButton({ activeCount, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <IconButton
      variant="outlined"
      icon="options-outline"
      label={t('recipes.filters.open', { count: activeCount })}
      onPress={onPress}
    >
      {activeCount > 0 && (
        <View style={styles.count}>
          <AppText variant="badge" color="onPrimary" align="center" maxScale={1}>
            {activeCount}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const useStyles = createStylesHook((colors) => ({
  count: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 22,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
