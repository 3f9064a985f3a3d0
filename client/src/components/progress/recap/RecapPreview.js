import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { AppText } from '../../common/AppText';
import { ArtworkScene } from '../../common/ArtworkScene';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Row';
import { describeWeek } from './describeWeek';

/** A card with the headline of weekSummary, which opens its recap. */
export function RecapPreview({ weekSummary }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const navigation = useNavigation();
  const { weekStart, weekEnd } = weekSummary;
  const { headline, summary, emojis } = describeWeek(weekSummary, t);

  return (
    <Card isFlush onPress={() => navigation.navigate('Recap', { weekEnd })}>
      <ArtworkScene emoji="💌" sideEmojis={emojis} height={112} />
      <Row style={styles.body}>
        <Column fills>
          <AppText variant="caption" color="secondaryText" maxScale={1.6}>
            {t('progress.recap.dated', { dates: formatDateRange(weekStart, weekEnd) })}
          </AppText>
          <AppText variant="section">{headline}</AppText>
          <AppText variant="label" color="success">
            {summary}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACE.lg, paddingVertical: 14 },
});
