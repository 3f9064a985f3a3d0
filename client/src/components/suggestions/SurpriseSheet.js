import { useNavigation } from '@react-navigation/native';
import { STOCK_LEVELS } from '@thyme-left/domain/suggestions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { OnlineSurpriseSwitch } from '../online/OnlineSurpriseSwitch';
import { NoSurpriseState } from './NoSurpriseState';
import { SurprisePickActions } from './SurprisePickActions';
import { SurpriseCriteria } from './SurpriseCriteria';
import { SurprisePickCard } from './SurprisePickCard';
import { useSurprise } from './useSurprise';

export function SurpriseSheet({ initialMeal, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pick, emptyReason, criteria, changeCriteria, dismissPick } = useSurprise(initialMeal);
  const isFromPantry = pick?.stockLevel > STOCK_LEVELS.low;

  return (
    <Sheet
      title={
        pick
          ? t('cooking.surprise.title', { meal: t(`foods.meals.${criteria.meal}`) })
          : t('cooking.surprise.emptyTitle')
      }
      subtitle={isFromPantry ? t('cooking.surprise.fromPantry') : null}
      footer={
        pick && <SurprisePickActions pick={pick} meal={criteria.meal} onDismissPick={dismissPick} onClose={onClose} />
      }
      onClose={onClose}
    >
      <SurpriseCriteria criteria={criteria} onChange={changeCriteria} />
      <View aria-live="polite">
        {pick ? (
          <SurprisePickCard key={pick.recipe.id} pick={pick} />
        ) : (
          <NoSurpriseState emptyReason={emptyReason} criteria={criteria} onChangeCriteria={changeCriteria} />
        )}
      </View>
      <View>
        <ListRow
          title={t('settings.diet.title')}
          onPress={() => navigation.navigate('DietSettings')}
          style={styles.setting}
        />
        <OnlineSurpriseSwitch style={styles.setting} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  setting: { paddingHorizontal: 0 },
});
