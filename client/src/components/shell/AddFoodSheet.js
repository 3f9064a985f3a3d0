import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RADII, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { ListRow } from '../common/ListRow';
import { PictureTile } from '../common/PictureTile';
import { Sheet } from '../common/Sheet';

const ADD_METHODS = [
  { routeName: 'ItemForm', emoji: '🥕' },
  { routeName: 'Scanner', emoji: '📷' },
  { routeName: 'AddSeveral', emoji: '🛍️' },
];

export function AddFoodSheet({ onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  function openRoute(routeName) {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet title={t('common.addMenu.title')} subtitle={t('common.addMenu.subtitle')} onClose={onClose}>
      {ADD_METHODS.map(({ routeName, emoji }) => (
        <ListRow
          key={routeName}
          aria-label={t(`common.addMenu.${routeName}.title`)}
          title={t(`common.addMenu.${routeName}.title`)}
          subtitle={t(`common.addMenu.${routeName}.subtitle`)}
          leading={<PictureTile emoji={emoji} size={56} />}
          onPress={() => openRoute(routeName)}
          style={styles.method}
        />
      ))}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  method: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
  },
}));
