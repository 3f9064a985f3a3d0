import { StyleSheet } from 'react-native';
import { RADII, SPACE } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Row';

/** A message with its button beside it, low enough to leave the whole grid on the screen. */
export function Banner({ tone, icon, message, actionLabel, onAction }) {
  const { colors } = useTheme();

  return (
    <Row stacksOnLargeText style={[styles.banner, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Row style={styles.content}>
        <Icon name={icon} color={tone} size={18} />
        <AppText role="alert" variant="label" color={tone} style={styles.message}>
          {message}
        </AppText>
      </Row>
      <Button isSmall variant="secondary" label={actionLabel} onPress={onAction} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.xs, borderRadius: RADII.recipeCard },
  content: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACE.sm },
  message: { flex: 1 },
});
