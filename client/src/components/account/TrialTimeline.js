import { TRIAL_DAYS } from '@thyme-left/domain/account';
import { addDays } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SPACE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useStoreValue';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

const STEPS = [
  { name: 'start', icon: 'lock-open', dayOffset: 0 },
  { name: 'reminder', icon: 'notifications', dayOffset: TRIAL_DAYS - 2 },
  { name: 'renewal', icon: 'sparkles', dayOffset: TRIAL_DAYS },
];

export function TrialTimeline({ price }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const styles = useStyles();
  const today = useToday();

  return (
    <Card>
      <AppText role="heading" variant="section">
        {t('account.paywall.timelineTitle')}
      </AppText>
      <View>
        {STEPS.map(({ name, icon, dayOffset }) => (
          <Row key={name} gap="md" align="stretch">
            <Column align="center">
              <View style={styles.marker}>
                <Icon name={icon} size={16} color="onPrimary" />
              </View>
              {dayOffset < TRIAL_DAYS && <View style={styles.line} />}
            </Column>
            <Column fills style={dayOffset < TRIAL_DAYS && styles.spaced}>
              <AppText variant="row">
                {t(`account.paywall.timeline.${name}.title`, {
                  date: formatDate(addDays(today, dayOffset), 'weekdayMonthDay'),
                })}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {t(`account.paywall.timeline.${name}.message`, { price })}
              </AppText>
            </Column>
          </Row>
        ))}
      </View>
      <AppText variant="caption" color="secondaryText">
        {t('account.paywall.cancellation')}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  line: { flex: 1, width: 3, backgroundColor: colors.accent },
  spaced: { paddingBottom: SPACE.md },
}));
