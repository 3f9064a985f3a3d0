import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useScanAllowance } from '../../hooks/useScanAllowance';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

export function ScanAllowance() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scansLeft = useScanAllowance();

  if (scansLeft === Infinity) {
    return null;
  }
  return (
    <Row gap="lg">
      <AppText
        variant="caption"
        color={scansLeft === 0 ? 'warning' : 'secondaryText'}
        maxScale={1.5}
        style={styles.count}
      >
        {t('online.scanner.scansLeft', { count: scansLeft })}
      </AppText>
      <Button
        isSmall
        variant="text"
        label={t('online.scanner.getUnlimited')}
        onPress={() => navigation.navigate('Paywall', { feature: 'unlimitedScans' })}
        style={styles.link}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
  link: { paddingHorizontal: 0 },
});
