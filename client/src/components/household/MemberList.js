import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasFeature } from '../../hooks/useAccount';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useStoreValue } from '../../hooks/useStoreValue';
import { selectIsOwner } from '../../store/accountSelectors';
import { FailureNotice } from '../account/FailureNotice';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';

export function MemberList({ members }) {
  const { t } = useTranslation();
  const runWithPlus = usePlusGate();
  const canInvite = useHasFeature('householdSync');
  const isOwner = useStoreValue('device', selectIsOwner);
  const { runRequest, failure } = useAccountRequest();
  const [invite, setInvite] = useState(null);

  function createInvite() {
    return runRequest(async (actions) => setInvite(await actions.household.createInvite()));
  }

  return (
    <>
      <SectionHeading
        title={t('household.members.title')}
        caption={t('household.members.count', { count: members.length })}
      />
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </RowGroup>
      {isOwner && (
        <Button
          variant={canInvite ? 'primary' : 'secondary'}
          icon="person-add"
          label={t('household.invite.label')}
          onPress={() => runWithPlus('householdSync', createInvite)}
        />
      )}
      <FailureNotice failure={failure} />
      {invite && <InviteSheet invite={invite} onClose={() => setInvite(null)} />}
    </>
  );
}
