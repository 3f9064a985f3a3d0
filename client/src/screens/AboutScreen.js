import { useTranslation } from 'react-i18next';
import packageManifest from '../../package.json';
import { AppLogo } from '../components/common/AppLogo';
import { AppText } from '../components/common/AppText';
import { Badge } from '../components/common/Badge';
import { Card } from '../components/common/Card';
import { Column } from '../components/common/Column';
import { Icon } from '../components/common/Icon';
import { ListRow } from '../components/common/ListRow';
import { Notice } from '../components/common/Notice';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { SectionHeading } from '../components/common/SectionHeading';
import { CREDITS } from '../constants/credits';
import { useServices } from '../hooks/useRuntime';

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const { sharing } = useServices();

  return (
    <Screen title={t('privacy.about.title')}>
      <Card>
        <Column align="center" gap="sm">
          <AppLogo size={88} />
          <AppText variant="title">{t('common.appName')}</AppText>
          <AppText color="secondaryText" align="center">
            {t('common.tagline')}
          </AppText>
          <Badge label={t('privacy.about.version', { version: packageManifest.version })} />
        </Column>
        <Notice tone="success" message={t('privacy.about.estimates')} />
      </Card>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={t('privacy.about.terms')}
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon="code-slash-outline"
          title={t('privacy.about.librariesTitle')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
      <SectionHeading title={t('privacy.about.creditsTitle')} />
      <RowGroup>
        {CREDITS.map(({ id, emoji, url }) => (
          <ListRow
            key={id}
            role="link"
            emoji={emoji}
            title={t(`privacy.about.credits.${id}.title`)}
            subtitle={t(`privacy.about.credits.${id}.subtitle`)}
            trailing={<Icon name="open-outline" size={18} color="secondaryText" />}
            onPress={() => sharing.openUrl(url)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
