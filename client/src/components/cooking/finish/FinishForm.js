import { findUnmeasuredDeduction, toStockUses } from '@thyme-left/domain/cooking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecipeFormat } from '../../../hooks/useRecipeFormat';
import { playSelectionHaptic } from '../../../utils/haptics';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { RowGroup } from '../../common/RowGroup';
import { Screen } from '../../common/Screen';
import { SectionHeading } from '../../common/SectionHeading';
import { FeaturedRecipeCard } from '../../recipes/FeaturedRecipeCard';
import { DeductionAmountSheet } from './DeductionAmountSheet';
import { DeductionRow } from './DeductionRow';
import { LeftoverFields } from './LeftoverFields';
import { RunningTimerNotice } from './RunningTimerNotice';

/** Lets the user adjust draft, the result of createCookDraft, and calls onSubmit({ uses, leftovers }). */
export function FinishForm({ draft, onSubmit }) {
  const { t } = useTranslation();
  const { formatServings } = useRecipeFormat();
  const [editsByItemId, setEditsByItemId] = useState({});
  const [leftovers, setLeftovers] = useState({ servings: draft.leftoverServings, location: 'fridge' });
  const [openDeduction, setOpenDeduction] = useState(null);
  const deductions = draft.deductions.map((deduction) => ({ ...deduction, ...editsByItemId[deduction.item.id] }));

  function editDeduction({ item }, fields) {
    playSelectionHaptic();
    setEditsByItemId((edits) => ({ ...edits, [item.id]: { ...edits[item.id], ...fields } }));
  }

  function toggleDeduction(deduction) {
    if (deduction.qty === null) {
      setOpenDeduction(deduction);
    } else {
      editDeduction(deduction, { isSelected: !deduction.isSelected });
    }
  }

  async function submitForm() {
    const unmeasuredDeduction = findUnmeasuredDeduction(deductions);
    if (unmeasuredDeduction) {
      setOpenDeduction(unmeasuredDeduction);
    } else {
      await onSubmit({ uses: toStockUses(deductions), leftovers });
    }
  }

  return (
    <Screen
      title={t('cooking.finish.title')}
      footer={<Button grows label={t('cooking.finish.confirm')} onPress={submitForm} />}
    >
      <FeaturedRecipeCard
        recipe={draft.recipe}
        artworkHeight={104}
        eyebrow={t('cooking.finish.eyebrow', { servings: formatServings(draft.servings) })}
        caption={leftovers.servings > 0 && t('cooking.finish.kept', { count: leftovers.servings })}
        highlight={t('cooking.finish.logNote')}
      />
      <RunningTimerNotice recipeId={draft.recipe.id} />
      <SectionHeading title={t('cooking.finish.stockTitle')} />
      {deductions.length === 0 ? (
        <Notice message={t('cooking.finish.noStock')} />
      ) : (
        <RowGroup>
          {deductions.map((deduction) => (
            <DeductionRow
              key={deduction.item.id}
              deduction={deduction}
              hasOtherBatches={deductions.some(
                (other) => other !== deduction && other.item.name === deduction.item.name,
              )}
              onToggle={() => toggleDeduction(deduction)}
              onAdjust={() => setOpenDeduction(deduction)}
            />
          ))}
        </RowGroup>
      )}
      {draft.servings > 1 && <LeftoverFields draft={draft} leftovers={leftovers} onChange={setLeftovers} />}
      {openDeduction && (
        <DeductionAmountSheet
          deduction={openDeduction}
          recipe={draft.recipe}
          onChange={(fields) => editDeduction(openDeduction, fields)}
          onClose={() => setOpenDeduction(null)}
        />
      )}
    </Screen>
  );
}
