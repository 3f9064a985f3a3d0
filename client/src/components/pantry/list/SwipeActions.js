import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

/** The buttons that slide over a swiped row, so that its name remains beside them. A tap on the row calls onClose. */
export function SwipeActions({ actions, width, swipeDistance, onClose }) {
  const { colors } = useTheme();
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: width - swipeDistance.get() }] }));

  function selectAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View style={[styles.actions, { width }, slideStyle]}>
        {actions.map((action) => (
          <Touchable
            key={action.name}
            onPress={() => selectAction(action)}
            style={[styles.action, { backgroundColor: colors[action.color] }]}
          >
            <Icon name={action.icon} color="onPrimary" />
            <AppText variant="badge" color="onPrimary" align="center" maxScale={1.4}>
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
