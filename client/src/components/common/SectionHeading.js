import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/theme';
import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';

/** A heading with a caption, a link or children at its right. */
export function SectionHeading({ title, caption, actionLabel, onAction, style, children }) {
  return (
    <Row wraps justify="space-between" style={[styles.header, style]}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {Boolean(caption) && (
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      )}
      {Boolean(actionLabel) && (
        <Touchable onPress={onAction} style={styles.action}>
          <AppText variant="label" color="success">
            {actionLabel}
          </AppText>
        </Touchable>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACE.xs },
  title: { flexShrink: 1 },
  // The negative margin keeps the full touch target from making the header taller.
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
