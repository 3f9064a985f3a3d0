import { useNavigation } from '@react-navigation/native';
import { isPendingSlot, listRatableSlots } from '@thyme-left/domain/planner';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentWeekStart } from '../../../hooks/useCurrentWeekStart';
import { usePlanEdits } from '../../../hooks/usePlanEdits';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { IconButton } from '../../common/IconButton';
import { MenuSheet } from '../../common/MenuSheet';
import { NameSheet } from '../../common/NameSheet';
import { SharePlanSheet } from './SharePlanSheet';

export function PlanMenuButton({ input, onShowCurrentWeek }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekSubtitle } = usePlannerText();
  const { savePlan, clearWeek } = usePlanEdits();
  const currentWeekStart = useCurrentWeekStart();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const { weekStart, slots } = input.plan;
  const clearableSlots = slots.filter((slot) => isPendingSlot(slot, input.today) && !slot.isLocked);

  function createPageItem(pageKey, icon, routeName) {
    return {
      label: t(`planner.${pageKey}.title`),
      subtitle: t(`planner.${pageKey}.menuSubtitle`),
      icon,
      onPress: () => navigation.navigate(routeName, { weekStart }),
    };
  }

  const items = [
    weekStart !== currentWeekStart && {
      label: t('planner.goToCurrentWeek'),
      icon: 'today-outline',
      onPress: onShowCurrentWeek,
    },
    slots.length > 0 && {
      label: t('planner.menu.save'),
      icon: 'bookmark-outline',
      onPress: () => setSheetName('save'),
    },
    slots.length > 0 && { label: t('planner.menu.share'), icon: 'share-outline', onPress: () => setSheetName('share') },
    listRatableSlots(slots, input.today).length > 0 && createPageItem('rating', 'star-outline', 'RateWeek'),
    createPageItem('saved', 'albums-outline', 'SavedPlans'),
    createPageItem('rotations', 'repeat', 'Rotations'),
    createPageItem('learned', 'thumbs-up-outline', 'LearnedTastes'),
    clearableSlots.length > 0 && {
      label: t('planner.menu.clear'),
      subtitle: t('planner.menu.clearSubtitle'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => clearWeek(clearableSlots),
    },
  ];

  return (
    <>
      <IconButton
        variant="outlined"
        icon="ellipsis-horizontal"
        label={t('planner.menu.title')}
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <MenuSheet
          title={t('planner.menu.title')}
          subtitle={formatWeekSubtitle(input)}
          items={items}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'share' && <SharePlanSheet input={input} onClose={closeSheet} />}
      {sheetName === 'save' && (
        <NameSheet
          title={t('planner.menu.save')}
          subtitle={t('planner.saved.saveSubtitle')}
          label={t('planner.saved.nameLabel')}
          placeholder={t('planner.saved.namePlaceholder')}
          onSubmit={(name) => savePlan(weekStart, name)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
