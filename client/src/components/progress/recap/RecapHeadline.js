import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { Column } from '../../common/Column';
import { Picture } from '../../common/Picture';
import { Row } from '../../common/Row';
import { GradientCard } from '../GradientCard';
import { describeWeek } from './describeWeek';

const MAX_PICTURE_COUNT = 5;

/** The estimated value of the food used before its expiry, and its change since the week before. */
export function RecapHeadline({ recap }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { headline, summary, emojis } = describeWeek(recap, t);
  const { usedValue, usedValueChange } = recap;
  const hasValue = usedValue > 0;
  const direction = usedValueChange > 0 ? 'up' : 'down';

  return (
    <GradientCard style={styles.card}>
      <Row gap="xs">
        {emojis.slice(0, MAX_PICTURE_COUNT).map((emoji) => (
          <Picture key={emoji} emoji={emoji} size={46} />
        ))}
      </Row>
      <Column>
        <AppText role="heading" variant="section" color="success" align="center">
          {headline}
        </AppText>
        {hasValue && (
          <AppText variant="display" align="center">
            {formatMoney(usedValue)}
          </AppText>
        )}
        <AppText color="secondaryText" align="center">
          {hasValue ? t('progress.recap.usedValue') : summary}
        </AppText>
      </Column>
      {hasValue && Boolean(usedValueChange) && (
        <Badge
          icon={`trending-${direction}`}
          label={t(`progress.recap.change.${direction}`, { value: formatMoney(Math.abs(usedValueChange)) })}
        />
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACE.xl },
});
