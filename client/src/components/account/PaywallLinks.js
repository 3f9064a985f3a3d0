import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useIsSignedIn } from '../../hooks/useAccount';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { useDeviceValue } from '../../hooks/useStoreValue';
import { useToast } from '../../hooks/useToast';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { FailureNotice } from './FailureNotice';

/** Links to the legal texts and to the alternatives to a purchase. */
export function PaywallLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isSignedIn = useIsSignedIn();
  const household = useDeviceValue('household');
  const { runRequest, failure } = useAccountRequest();

  async function restorePurchase(actions) {
    if (!(await actions.account.restorePurchase())) {
      showToast({ tone: 'danger', message: t('account.paywall.nothingToRestore') });
    }
  }

  return (
    <>
      <RowGroup>
        {!isSignedIn && (
          <ListRow
            emoji="💌"
            title={t('account.paywall.signIn')}
            subtitle={t('account.paywall.signInSubtitle')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {!household && (
          <ListRow
            emoji="🏡"
            title={t('account.paywall.join')}
            subtitle={t('account.paywall.joinSubtitle')}
            onPress={() => navigation.navigate('JoinHousehold')}
          />
        )}
      </RowGroup>
      <FailureNotice failure={failure} />
      <Row wraps gap="xs" justify="center" style={styles.links}>
        <Button
          isSmall
          variant="text"
          label={t('account.paywall.restore')}
          onPress={() => runRequest(restorePurchase)}
        />
        <Button isSmall variant="text" label={t('account.terms.title')} onPress={() => navigation.navigate('Terms')} />
        <Button
          isSmall
          variant="text"
          label={t('account.paywall.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Offsets the buttons' padding, so that the three links fit one line at 320 points.
  links: { marginHorizontal: -SPACE.md },
});
