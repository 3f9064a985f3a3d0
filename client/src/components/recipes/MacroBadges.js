import { MACROS } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../common/Badge';
import { Row } from '../common/Row';
import { TONE_BY_MACRO } from './macroTones';

/** One badge for each macro that nutrition states. */
export function MacroBadges({ nutrition }) {
  const { t } = useTranslation();
  const knownMacros = MACROS.filter((macro) => Number.isFinite(nutrition?.[macro]));
  if (knownMacros.length === 0) {
    return null;
  }

  return (
    <Row wraps gap="xs">
      {knownMacros.map((macro) => (
        <Badge
          key={macro}
          tone={TONE_BY_MACRO[macro]}
          label={t(`recipes.macroAmounts.${macro}`, { grams: Math.round(nutrition[macro]) })}
          style={styles.badge}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexGrow: 1, paddingHorizontal: 6 },
});
