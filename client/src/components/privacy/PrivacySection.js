import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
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
          <ListRow key={topic} emoji={emoji} title={t(`${topic}.title`)} subtitle={t(`${topic}.subtitle`)} />
        ))}
      </RowGroup>
      <AppText variant="caption" color="secondaryText">
        {t('footnote')}
      </AppText>
    </>
  );
}
