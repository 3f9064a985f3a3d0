import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ErrorState } from '../components/common/ErrorState';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';

/** Shown when the database fails to open or migrate. It offers nothing that deletes data. */
export function RecoveryScreen({ error, services, onRetry }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'privacy.recovery' });
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);

  return (
    <Screen hasTransparentBars leading={null}>
      <ErrorState
        title={t('title')}
        message={t(error.name === 'DatabaseVersionError' ? 'newerMessage' : 'message')}
        onRetry={onRetry}
      >
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('saveCopy')}
          onPress={() => services.fileSystem.shareDatabaseFiles().catch(() => setHasSaveFailed(true))}
        />
        {hasSaveFailed && <Notice tone="danger" message={t('saveFailed')} />}
      </ErrorState>
      {areDetailsVisible ? (
        <AppText selectable variant="caption" color="secondaryText" align="center">
          {error.message}
        </AppText>
      ) : (
        <Button isSmall variant="text" label={t('showDetails')} onPress={() => setAreDetailsVisible(true)} />
      )}
    </Screen>
  );
}
