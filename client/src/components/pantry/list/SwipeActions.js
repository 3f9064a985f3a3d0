import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useTheme } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

const ACTION_WIDTH = 78;

/**
 * The buttons behind a swiped row. actions is [{ name, label, icon, color }]. It copies translation into swipeOffset.
 */
export function SwipeActions({ actions, isRevealed, translation, swipeOffset, onSelect }) {
  const { colors } = useTheme();
  useAnimatedReaction(
    () => translation.get(),
    (offset) => swipeOffset.set(offset),
  );

  // The swipeable measures this width in advance. The buttons render only once they can be seen.
  return (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {isRevealed &&
        actions.map((action) => (
          <Touchable
            key={action.name}
            onPress={() => onSelect(action)}
            style={[styles.action, { backgroundColor: colors[action.color] }]}
          >
            <Icon name={action.icon} color="onPrimary" />
            <AppText variant="badge" color="onPrimary" align="center" maxScale={1.4}>
              {action.label}
            </AppText>
          </Touchable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
