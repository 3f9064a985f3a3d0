import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { QueryContent } from '../components/common/QueryContent';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ToggleRow } from '../components/common/ToggleRow';
import { ErrorReportList } from '../components/privacy/ErrorReportList';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useRunAction } from '../hooks/useRunAction';
import { useProfile } from '../hooks/useStoreValue';

export function ErrorLogScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'privacy.errorLog' });
  const runAction = useRunAction();
  const isEnabled = useProfile((profile) => profile.isErrorLogEnabled);
  const query = useDatabaseQuery({
    key: ['errorReports'],
    tableNames: ['errorReports'],
    read: (repositories) => repositories.errorReports.listAll(),
  });
  const hasReports = query.data?.length > 0;
  const emptyReason = isEnabled ? 'empty' : 'disabled';

  const emptyState = (
    <EmptyState
      emoji="📒"
      sideEmojis={['🐞', '🌿']}
      title={t(`${emptyReason}.title`)}
      message={t(`${emptyReason}.message`)}
    />
  );
  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('clear')}
        onPress={() =>
          runAction((actions) => actions.privacy.clearErrorLog(), { message: t('cleared'), canUndo: true })
        }
      />
      <Button
        grows
        icon="share-outline"
        label={t('share')}
        onPress={() => runAction((actions) => actions.privacy.shareErrorLog())}
      />
    </>
  );

  return (
    <Screen title={t('title')} footer={hasReports && footer}>
      <RowGroup>
        <ToggleRow
          title={t('switch')}
          subtitle={t('switchSubtitle')}
          value={isEnabled}
          onChange={(value) => runAction((actions) => actions.privacy.setErrorLogEnabled(value))}
        />
      </RowGroup>
      <QueryContent query={query} loadingRowCount={1}>
        {(reports) => (hasReports ? <ErrorReportList reports={reports} /> : emptyState)}
      </QueryContent>
    </Screen>
  );
}
