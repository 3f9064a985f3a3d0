import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { PictureTile } from '../common/PictureTile';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';

/** Shows the strings under privacy.<section>, with one row for each key of emojiByTopic. */
export function PrivacySection({ section, emojiByTopic }) {
  const { t } = useTranslation(undefined, { keyPrefix: `privacy.${section}` });

  return (
    <>
      <SectionHeading title={t('title')} />
      <RowGroup>
        {Object.entries(emojiByTopic).map(([topic, emoji]) => (
          <Column key={topic} gap="sm" style={styles.topic}>
            <Row gap="md">
              <PictureTile emoji={emoji} size={36} />
              <AppText variant="row" maxScale={1.7} style={styles.title}>
                {t(`${topic}.title`)}
              </AppText>
            </Row>
            <AppText variant="caption" color="secondaryText">
              {t(`${topic}.subtitle`)}
            </AppText>
          </Column>
        ))}
      </RowGroup>
      <AppText variant="caption" color="secondaryText">
        {t('footnote')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  topic: { padding: SPACE.lg },
  title: { flexShrink: 1 },
});
