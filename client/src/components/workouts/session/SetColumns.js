import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { Row } from '../../common/Row';

/** The columns that the header and the rows of a set table share. children fill the middle. */
export function SetColumns({ leading, trailing, style, children }) {
  return (
    <Row style={[styles.row, style]}>
      <View style={styles.leading}>{leading}</View>
      {children}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  leading: { width: 28, alignItems: 'center' },
});
