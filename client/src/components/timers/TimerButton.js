import { StyleSheet } from 'react-native';
import { RADII, SPACE } from '../../constants/theme';
import { Button } from '../common/Button';

export function TimerButton(buttonProps) {
  return <Button isSmall variant="secondary" style={styles.pill} {...buttonProps} />;
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: SPACE.lg, borderRadius: RADII.pill },
});
