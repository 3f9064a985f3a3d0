import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { Row } from '../../common/Row';

export function AddRecipeButtons({ isSmall = false, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row wraps style={style}>
      <Button
        grows
        isSmall={isSmall}
        icon="add"
        label={t('recipes.newRecipe')}
        onPress={() => navigation.navigate('RecipeEditor')}
      />
      <Button
        grows
        isSmall={isSmall}
        variant="secondary"
        icon="link"
        label={t('recipes.import')}
        onPress={() => navigation.navigate('RecipeImport')}
      />
    </Row>
  );
}
