import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../hooks/useRunAction';
import { RowGroup } from '../common/RowGroup';
import { ToggleRow } from '../common/ToggleRow';
import { AllergySharingRow } from './AllergySharingRow';

export function SyncOptions({ isPaused }) {
  const { t } = useTranslation();
  const runAction = useRunAction();

  return (
    <RowGroup>
      <ToggleRow
        title={t('household.syncThisPhone')}
        value={!isPaused}
        onChange={(isOn) => runAction((actions) => actions.household.setPaused(!isOn))}
      />
      <AllergySharingRow />
    </RowGroup>
  );
}
