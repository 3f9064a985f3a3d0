import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfileEditor } from '../../../hooks/useProfileEditor';
import { playSuccessHaptic } from '../../../utils/haptics';
import { Button } from '../../common/Button';

export function FollowProgramButton({ programId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, onChange } = useProfileEditor();

  async function followProgram() {
    if (await onChange({ workoutProgramId: programId })) {
      playSuccessHaptic();
      navigation.popTo('Workouts');
    }
  }

  if (profile.workoutProgramId === programId) {
    return (
      <Button
        grows
        variant="secondary"
        label={t('workouts.programs.unfollow')}
        onPress={() => onChange({ workoutProgramId: null })}
      />
    );
  }
  return <Button grows label={t('workouts.programs.follow')} onPress={followProgram} />;
}
