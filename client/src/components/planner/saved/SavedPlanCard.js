import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { usePlanEdits } from '../../../hooks/usePlanEdits';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { IconButton } from '../../common/IconButton';
import { MenuSheet } from '../../common/MenuSheet';
import { NameSheet } from '../../common/NameSheet';
import { Row } from '../../common/Row';
import { RecipeStrip } from '../RecipeStrip';
import { ApplyPlanSheet } from './ApplyPlanSheet';

/** weekStart is the week that is offered first for using savedPlan. */
export function SavedPlanCard({ savedPlan, weekStart }) {
  const { t } = useTranslation();
  const { renameSavedPlan, deleteSavedPlan } = usePlanEdits();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const { id, name, savedSlots } = savedPlan;
  const menuItems = [
    { label: t('planner.saved.rename'), icon: 'pencil-outline', onPress: () => setSheetName('rename') },
    { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: () => deleteSavedPlan(id) },
  ];

  return (
    <Card isFlush>
      <RecipeStrip slots={savedSlots} />
      <Column gap="md" style={styles.body}>
        <Row>
          <Column fills>
            <AppText role="heading" variant="section" maxScale={1.4}>
              {name}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {t('planner.saved.mealCount', { count: savedSlots.length })}
            </AppText>
          </Column>
          <IconButton
            icon="ellipsis-horizontal"
            label={t('planner.saved.options', { name })}
            onPress={() => setSheetName('menu')}
          />
        </Row>
        <Button
          variant="tonal"
          label={t('planner.saved.use')}
          aria-label={t('planner.saved.useLabel', { name })}
          onPress={() => setSheetName('apply')}
        />
      </Column>
      {sheetName === 'apply' && (
        <ApplyPlanSheet savedPlan={savedPlan} initialWeekStart={weekStart} onClose={closeSheet} />
      )}
      {sheetName === 'menu' && <MenuSheet title={name} items={menuItems} onClose={closeSheet} />}
      {sheetName === 'rename' && (
        <NameSheet
          title={t('planner.saved.rename')}
          label={t('planner.saved.nameLabel')}
          initialName={name}
          onSubmit={(newName) => renameSavedPlan(id, newName)}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.lg, paddingTop: SPACE.md },
});
