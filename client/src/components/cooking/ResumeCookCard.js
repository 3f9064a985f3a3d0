import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FOCUS_THEME, SPACE } from '../../constants/theme';
import { useCookCommands } from '../../hooks/useCookCommands';
import { useRecipe } from '../../hooks/useRecipes';
import { ThemeContext } from '../../hooks/useTheme';
import { useTimers } from '../../hooks/useTimers';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { RecipeRow } from '../recipes/RecipeRow';
import { TimerTray } from '../timers/TimerTray';

export function ResumeCookCard({ session: { recipeId, stepIndex } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stopCooking } = useCookCommands();
  const recipe = useRecipe(recipeId);
  const timers = useTimers('cooking').filter((timer) => timer.recipeId === recipeId);

  if (!recipe) {
    return null;
  }
  return (
    <ThemeContext value={FOCUS_THEME}>
      <Card style={styles.card}>
        <Row>
          <RecipeRow
            recipe={recipe}
            subtitle={t('cooking.resume.step', { number: stepIndex + 1 })}
            trailing={null}
            onPress={() => navigation.navigate('Cooking', { recipeId })}
            style={styles.recipe}
          />
          <IconButton icon="close" label={t('cooking.leave.stop')} onPress={() => stopCooking(recipeId)} />
        </Row>
        {timers.length > 0 && <TimerTray timers={timers} />}
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md, boxShadow: 'none' },
  recipe: { flex: 1, paddingHorizontal: 0, paddingVertical: 0 },
});
