import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/theme';
import { useServices } from '../../hooks/useRuntime';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const SOURCE_URL = 'https://openfoodfacts.org';

/** The attribution that the ODbL requires wherever product data is shown. */
export function ProductCredit() {
  const { t } = useTranslation();
  const { sharing } = useServices();

  return (
    <Touchable role="link" onPress={() => sharing.openUrl(SOURCE_URL)} style={styles.link}>
      <AppText variant="caption" color="secondaryText" maxScale={1.5} style={styles.text}>
        {t('online.scan.credit')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACE.sm },
  text: { textDecorationLine: 'underline' },
});
