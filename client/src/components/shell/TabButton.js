import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const ICON_BY_TAB = { Today: 'home', Pantry: 'file-tray-stacked', Planner: 'calendar', Recipes: 'restaurant' };

export const TabButton = memo(function TabButton({ route: { name, params }, navigation, isSelected }) {
  const { t } = useTranslation();
  const color = isSelected ? 'success' : 'secondaryText';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name, params)}
      style={styles.tab}
    >
      <Icon name={isSelected ? ICON_BY_TAB[name] : `${ICON_BY_TAB[name]}-outline`} size={24} color={color} />
      <AppText variant="micro" color={color} maxScale={1.25}>
        {t(`common.navigation.${name}`)}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
});
