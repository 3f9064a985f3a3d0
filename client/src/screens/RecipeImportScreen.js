import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedState } from '../components/account/LockedState';
import { Button } from '../components/common/Button';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { OfflineState } from '../components/common/OfflineState';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { LinkImportCard } from '../components/online/LinkImportCard';
import { PasteButton } from '../components/online/PasteButton';
import { TextImportCard } from '../components/online/TextImportCard';
import { useHasFeature, useIsSignedIn } from '../hooks/useAccount';
import { useLinkImportForm, useTextImportForm } from '../hooks/useImportForms';
import { useIsOnline } from '../hooks/useStoreValue';

const SOURCES = ['link', 'text'];

export function RecipeImportScreen({ navigation }) {
  const { t } = useTranslation();
  const isUnlocked = useHasFeature('recipeImport');
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const [source, setSource] = useState('link');
  const isSavedRef = useRef(false);

  function openEditor(draft) {
    isSavedRef.current = true;
    navigation.replace('RecipeEditor', { draft });
  }

  const linkForm = useLinkImportForm(openEditor);
  const textForm = useTextImportForm(openEditor);

  if (!isUnlocked) {
    return (
      <Screen title={t('online.import.title')}>
        {isOnline ? <LockedState feature="recipeImport" /> : <OfflineState />}
      </Screen>
    );
  }

  const isLink = source === 'link';
  const form = isLink ? linkForm : textForm;
  const footer = (!isLink || (isOnline && isSignedIn)) && (
    <>
      <PasteButton onPaste={form.fillField} />
      <Button grows label={t('online.import.submit')} isLoading={form.isPending} onPress={form.submit} />
    </>
  );

  return (
    <Screen hasInputs title={t('online.import.title')} footer={footer}>
      <SegmentedControl
        label={t('online.import.source')}
        options={SOURCES.map((value) => ({ value, label: t(`online.import.sources.${value}`) }))}
        value={source}
        onChange={setSource}
      />
      {isLink ? (
        <LinkImportCard linkForm={linkForm} onSwitchToText={() => setSource('text')} />
      ) : (
        <TextImportCard control={textForm.control} />
      )}
      <DiscardGuard hasChanges={textForm.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
