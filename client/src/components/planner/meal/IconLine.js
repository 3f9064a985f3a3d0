import { StyleSheet, View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Row';

/** A sentence after an icon in the colors of tone. */
export function IconLine({ icon, tone, text }) {
  const { colors } = useTheme();

  return (
    <Row>
      <View style={[styles.icon, { backgroundColor: colors[`${tone}Fill`] }]}>
        <Icon name={icon} color={tone} size={15} />
      </View>
      <AppText style={styles.text}>{text}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 28,
    height: 28,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  text: { flex: 1 },
});
