import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SPACE } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Row } from '../../common/Row';
import { SectionHeading } from '../../common/SectionHeading';

export const StepSection = memo(function StepSection({ steps }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <SectionHeading title={t('recipes.steps')} />
      <Card style={styles.card}>
        {steps.length === 0 && <AppText color="secondaryText">{t('recipes.view.noSteps')}</AppText>}
        {steps.map((step, index) => (
          <Row key={index} accessible gap="md" align="flex-start">
            <View style={styles.number}>
              <AppText variant="label" color="success" align="center" maxScale={1.4}>
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.text}>{step}</AppText>
          </Row>
        ))}
      </Card>
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACE.lg },
  number: { minWidth: 29, padding: 5, borderRadius: RADII.pill, backgroundColor: colors.successFill },
  text: { flex: 1, paddingTop: 3 },
}));
