import { StyleSheet } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { Picture } from '../../common/Picture';
import { Row } from '../../common/Row';

export function CountPill({ emoji, tone, count }) {
  const { colors } = useTheme();

  return (
    <Row gap="xs" justify="center" style={[styles.pill, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Picture emoji={emoji} size={18} />
      <AppText variant="label" color={tone} maxScale={1.6}>
        {count}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingLeft: 9, paddingRight: 11, paddingVertical: 6, borderRadius: RADII.pill },
});
