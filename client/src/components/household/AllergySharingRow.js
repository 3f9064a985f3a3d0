import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../hooks/useRunAction';
import { useDeviceValue, useStoreValue } from '../../hooks/useStoreValue';
import { ToggleRow } from '../common/ToggleRow';

export function AllergySharingRow({ style }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const userId = useDeviceValue('syncLink')?.userId;
  const isShared = useStoreValue('profile', (state) => state.sharedAllergies.some((row) => row.id === userId));

  return (
    <ToggleRow
      title={t('household.allergies.share')}
      subtitle={t('household.allergies.shareSubtitle')}
      value={isShared}
      onChange={(value) => runAction((actions) => actions.household.setAllergySharing(value))}
      style={style}
    />
  );
}
