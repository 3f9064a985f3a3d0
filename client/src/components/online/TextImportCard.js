import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../common/FormTextField';
import { HeroCard } from '../common/HeroCard';

const EMOJIS = ['📝', '🥕', '🧄', '🍋', '🌿'];

export function TextImportCard({ control }) {
  const { t } = useTranslation();

  return (
    <HeroCard emojis={EMOJIS} title={t('online.import.text.title')} message={t('online.import.text.message')}>
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('online.import.text.label')}
        placeholder={t('online.import.text.placeholder')}
        inputStyle={styles.input}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  input: { height: 180 },
});
