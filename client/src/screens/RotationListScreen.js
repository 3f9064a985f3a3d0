import { createExclusionLookup, getNextRotationDate } from '@thyme-left/domain/planner';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { HeadlineCard } from '../components/planner/HeadlineCard';
import { RotationRow } from '../components/planner/RotationRow';
import { RotationSheet } from '../components/planner/RotationSheet';
import { RecipePickerSheet } from '../components/recipes/RecipePickerSheet';
import { usePlanInput } from '../hooks/usePlanInput';

export function RotationListScreen() {
  const { t } = useTranslation();
  const input = usePlanInput();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [editedRecipe, setEditedRecipe] = useState(null);
  const rotations = sortBy(input.rotations, [(rotation) => getNextRotationDate(rotation, input.today)]);
  const getExclusion = createExclusionLookup(input);

  return (
    <Screen
      title={t('planner.rotations.title')}
      footer={<Button grows icon="add" label={t('planner.rotations.add')} onPress={() => setIsPickerOpen(true)} />}
    >
      {rotations.length > 0 ? (
        <HeadlineCard
          emoji="🗓️"
          title={t('planner.rotations.intro.title')}
          message={t('planner.rotations.intro.message')}
        />
      ) : (
        <EmptyState
          emoji="🍕"
          sideEmojis={['🌮', '🥞', '🍛', '🍝']}
          title={t('planner.rotations.empty.title')}
          message={t('planner.rotations.empty.message')}
        />
      )}
      {rotations.length > 0 && (
        <RowGroup>
          {rotations.map((rotation) => (
            <RotationRow
              key={rotation.id}
              rotation={rotation}
              isPaused={getExclusion(rotation.recipeId) !== null}
              onEdit={setEditedRecipe}
            />
          ))}
        </RowGroup>
      )}
      {isPickerOpen && (
        <RecipePickerSheet
          title={t('planner.rotations.chooseRecipe')}
          onSelect={setEditedRecipe}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {editedRecipe && <RotationSheet recipe={editedRecipe} onClose={() => setEditedRecipe(null)} />}
    </Screen>
  );
}
