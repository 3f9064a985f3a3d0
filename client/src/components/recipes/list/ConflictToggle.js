import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Row } from '../../common/Row';

/** Says how many results the profile's diet and allergies exclude, and shows or omits them. */
export function ConflictToggle({ conflictCount, showsConflicts, onChange }) {
  const { t } = useTranslation();

  return (
    <Row justify="space-between" style={styles.row}>
      <AppText variant="caption" color="secondaryText" maxScale={1.5} style={styles.text}>
        {t(showsConflicts ? 'recipes.list.included' : 'recipes.list.excluded', { count: conflictCount })}
      </AppText>
      <Button
        isSmall
        variant="text"
        label={t(showsConflicts ? 'recipes.list.hideExcluded' : 'recipes.list.showExcluded')}
        onPress={() => onChange({ showsConflicts: !showsConflicts })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACE.sm, marginRight: -SPACE.md },
  text: { flexShrink: 1, paddingVertical: SPACE.sm },
});
