import { createLeftoverDraft } from '@thyme-left/domain/cooking';
import { addDays } from '@thyme-left/domain/dates';
import { resolveItemDefaults } from '@thyme-left/domain/pantry';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useRecipeFormat } from '../../../hooks/useRecipeFormat';
import { formatItemDate } from '../../../utils/pantryText';
import { Card } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { SectionHeading } from '../../common/SectionHeading';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Stepper } from '../../common/Stepper';

const LEFTOVER_LOCATIONS = ['fridge', 'freezer'];

/** Edits leftovers, { servings, location }, of draft. One serving is always eaten. */
export function LeftoverFields({ draft, leftovers, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatServings } = useRecipeFormat();
  const { shelfDays } = resolveItemDefaults(createLeftoverDraft(draft.recipe, leftovers));
  const date = formatItemDate(addDays(draft.date, shelfDays), { today: draft.date, format });
  const hasLeftovers = leftovers.servings > 0;

  return (
    <>
      <SectionHeading title={t('cooking.finish.leftoversTitle')}>
        <Stepper
          label={t('cooking.finish.leftoverServings')}
          value={leftovers.servings}
          valueText={hasLeftovers ? formatServings(leftovers.servings) : t('cooking.finish.noLeftovers')}
          min={0}
          max={draft.servings - 1}
          onChange={(servings) => onChange({ ...leftovers, servings })}
        />
      </SectionHeading>
      <Card>
        <ListRow
          emoji="🥡"
          title={hasLeftovers ? t('cooking.finish.goodUntil', { date }) : t('cooking.finish.keepQuestion')}
          subtitle={t('cooking.finish.keepHint')}
          style={styles.summary}
        />
        {hasLeftovers && (
          <SegmentedControl
            label={t('cooking.finish.location')}
            options={LEFTOVER_LOCATIONS.map((value) => ({ value, label: t(`foods.locations.${value}`) }))}
            value={leftovers.location}
            onChange={(location) => onChange({ ...leftovers, location })}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
