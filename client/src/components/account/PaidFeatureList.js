import { PAID_FEATURES } from '@thyme-left/domain/account';
import { useTranslation } from 'react-i18next';
import { FEATURE_EMOJIS } from '../../constants/plus';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { PictureTile } from '../common/PictureTile';
import { Row } from '../common/Row';

export function PaidFeatureList() {
  const { t } = useTranslation();

  return (
    <Card>
      <AppText role="heading" variant="section">
        {t('account.paywall.included')}
      </AppText>
      {Object.keys(PAID_FEATURES).map((feature) => (
        <Row key={feature} gap="md">
          <PictureTile emoji={FEATURE_EMOJIS[feature][0]} size={36} />
          <Column fills>
            <AppText>{t(`account.features.${feature}.name`)}</AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
