import { DAYS_PER_FREEZE, MAX_FREEZES } from '@thyme-left/domain/progress';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useStreak } from '../../../hooks/useProgress';
import { createStylesHook } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { LinearProgress } from '../../common/LinearProgress';
import { Picture } from '../../common/Picture';
import { Row } from '../../common/Row';

/** The held freezes, and the days until the next one. */
export function FreezeCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { freezes, daysSinceFreeze } = useStreak();
  const isAtLimit = freezes === MAX_FREEZES;
  const statusText = isAtLimit
    ? t('progress.freezes.atLimit')
    : t('progress.freezes.next', { count: DAYS_PER_FREEZE - daysSinceFreeze });

  return (
    <Card>
      <Row>
        <Column fills>
          <AppText variant="row" maxScale={1.7}>
            {t('progress.freezes.held', { count: freezes, limit: MAX_FREEZES })}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {statusText}
          </AppText>
        </Column>
        {range(MAX_FREEZES).map((index) => (
          <View key={index} style={[styles.slot, index < freezes ? styles.filledSlot : styles.emptySlot]}>
            <Picture emoji="🧊" size={32} />
          </View>
        ))}
      </Row>
      {!isAtLimit && <LinearProgress color="carbs" progress={daysSinceFreeze / DAYS_PER_FREEZE} label={statusText} />}
      <AppText variant="caption" color="secondaryText">
        {t('progress.freezes.rule', { dayCount: DAYS_PER_FREEZE })}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  slot: { width: 46, height: 46, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
  filledSlot: { backgroundColor: colors.infoFill },
  emptySlot: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.secondaryText, opacity: 0.25 },
}));
