import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { IconButton } from '../common/IconButton';
import { LinearProgress } from '../common/LinearProgress';
import { Screen } from '../common/Screen';

export function QuestionStep({ questionId, stepNumber, stepCount, onBack, onNext, children }) {
  const { t } = useTranslation();
  const progressText = t('onboarding.progress', { step: stepNumber, total: stepCount });
  useBackButton(onBack);

  return (
    <Screen
      hasInputs
      title={progressText}
      leading={<IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      footer={
        <Button grows label={t(stepNumber === stepCount ? 'onboarding.finish' : 'onboarding.next')} onPress={onNext} />
      }
    >
      <LinearProgress progress={stepNumber / stepCount} label={progressText} />
      <Column gap="xs" style={styles.question}>
        <AppText role="heading" variant="title">
          {t(`onboarding.${questionId}.title`)}
        </AppText>
        <AppText color="secondaryText">{t(`onboarding.${questionId}.subtitle`)}</AppText>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { marginVertical: SPACE.sm },
});
