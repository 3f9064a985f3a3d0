import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/theme';
import { AppLogo } from '../common/AppLogo';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { LevelCard } from '../progress/levels/LevelCard';

const MENU_ENTRIES = [
  { routeName: 'Shopping', emoji: '🛒' },
  { routeName: 'Nutrition', emoji: '🍎' },
  { routeName: 'Workouts', emoji: '👟' },
  { routeName: 'Progress', emoji: '🏆' },
  { routeName: 'Settings', emoji: '⚙️' },
];

export const DrawerPanel = memo(function DrawerPanel({ navigation, isOpen }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function openRoute(routeName) {
    navigation.closeDrawer();
    navigation.navigate(routeName);
  }

  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={{ paddingTop: insets.top, paddingBottom: insets.bottom + SPACE.lg }}
    >
      <Column gap="lg" style={styles.header}>
        <Row gap="md">
          <AppLogo size={48} />
          <Column fills>
            <AppText variant="heading" maxScale={1.3}>
              {t('common.appName')}
            </AppText>
            <AppText variant="caption" color="secondaryText" maxScale={1.3}>
              {t('common.tagline')}
            </AppText>
          </Column>
        </Row>
        <LevelCard isCompact onPress={() => openRoute('Progress')} />
      </Column>
      {MENU_ENTRIES.map(({ routeName, emoji }) => (
        <ListRow
          key={routeName}
          emoji={emoji}
          title={t(`common.navigation.${routeName}`)}
          onPress={() => openRoute(routeName)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  header: { padding: SPACE.lg, paddingTop: SPACE.xl },
});
