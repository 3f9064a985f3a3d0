import { BlurView } from 'expo-blur';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACE, TAB_BAR_HEIGHT } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { IconButton } from '../common/IconButton';
import { AddFoodSheet } from './AddFoodSheet';
import { TabButton } from './TabButton';

/** The tab bar: two tabs on each side of the button that adds food. */
export const BottomBar = memo(function BottomBar({ state, navigation }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const tabs = state.routes.map((route, index) => (
    <TabButton key={route.key} route={route} navigation={navigation} isSelected={index === state.index} />
  ));

  return (
    <View style={styles.container}>
      <BlurView tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      <View style={[styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {tabs.slice(0, 2)}
        </View>
        <IconButton
          icon="add"
          size={30}
          color="onPrimary"
          label={t('common.addMenu.open')}
          onPress={() => setIsAddSheetOpen(true)}
          style={styles.addButton}
        />
        <View role="tablist" style={styles.tabs}>
          {tabs.slice(2)}
        </View>
      </View>
      {isAddSheetOpen && <AddFoodSheet onClose={() => setIsAddSheetOpen(false)} />}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.translucentSurface,
  },
  tabs: { flex: 1, alignSelf: 'stretch', flexDirection: 'row' },
  addButton: {
    width: 54,
    height: 54,
    marginHorizontal: SPACE.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
