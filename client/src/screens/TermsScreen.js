import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { Screen } from '../components/common/Screen';

export function TermsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('account.terms.title')}>
      {t('account.terms.sections', { returnObjects: true }).map(({ title, message }) => (
        <Card key={title}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
