import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { PictureTile } from '../components/common/PictureTile';
import { Row } from '../components/common/Row';
import { Screen } from '../components/common/Screen';

const EMOJI_BY_SECTION = {
  usage: '🌿',
  trial: '✨',
  cancellation: '🧾',
  households: '🏡',
  health: '🥦',
  recipes: '📖',
  deletion: '🔑',
};

export function TermsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('account.terms.title')}>
      {Object.entries(EMOJI_BY_SECTION).map(([section, emoji]) => (
        <Card key={section}>
          <Row gap="md">
            <PictureTile emoji={emoji} size={36} />
            <AppText role="heading" variant="section" style={styles.title}>
              {t(`account.terms.sections.${section}.title`)}
            </AppText>
          </Row>
          <AppText color="secondaryText">{t(`account.terms.sections.${section}.message`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
