import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { IconButton } from '../../common/IconButton';
import { MenuSheet } from '../../common/MenuSheet';

export function ProgramMenuButton({ program: { id, name, days, isBuiltIn } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);

  const openEditor = (programId) => navigation.navigate('ProgramEditor', { programId, draft: { name, days } });

  async function deleteProgram() {
    const toast = { message: t('workouts.toasts.programDeleted'), canUndo: true };
    if (await runAction(({ workouts }) => workouts.deleteProgram(id), toast)) {
      navigation.goBack();
    }
  }

  const items = [
    !isBuiltIn && { label: t('common.edit'), icon: 'pencil', onPress: () => openEditor(id) },
    { label: t('workouts.programs.copy'), icon: 'copy-outline', onPress: () => openEditor() },
    !isBuiltIn && { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: deleteProgram },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={name} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
