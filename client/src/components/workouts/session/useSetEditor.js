import { toSetFormValues } from '@thyme-left/domain/workouts';
import { mapValues, omit, pick, union, without } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue';
import { useRunAction } from '../../../hooks/useRunAction';
import { useToast } from '../../../hooks/useToast';
import { playErrorHaptic, playSelectionHaptic, playSuccessHaptic } from '../../../utils/haptics';

/**
 * Holds what is typed into one set of the active workout. A valid field is stored when it loses the focus, and all of
 * them when the set is logged. An invalid text stays on screen, and errors maps its field name to a translation key.
 */
export function useSetEditor({ exerciseId, set, schema, formOptions }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const showToast = useToast();
  const [isLogged, showDuringWrite] = useOptimisticValue(set.isLogged);
  const [typedTexts, setTypedTexts] = useState({});
  const [submittedNames, setSubmittedNames] = useState([]);
  const texts = { ...toSetFormValues(set, formOptions), ...typedTexts };
  const parseField = (text, name) => schema.shape[name].safeParse(text);
  const errors = mapValues(
    pick(texts, submittedNames),
    (text, name) => parseField(text, name).error?.issues[0].message,
  );
  const setKey = { exerciseId, setId: set.id };

  /** Passes the numbers of fieldTexts to saveInput, which resolves to true on success, if all of them are valid. */
  async function submitTexts(fieldTexts, saveInput) {
    const input = mapValues(fieldTexts, (text, name) => parseField(text, name).data);
    setSubmittedNames((current) => union(current, Object.keys(fieldTexts)));
    if (Object.values(input).includes(undefined)) {
      playErrorHaptic();
    } else if (await saveInput(input)) {
      setTypedTexts((current) => omit(current, Object.keys(fieldTexts)));
    }
  }

  function changeText(name, text) {
    setTypedTexts((current) => ({ ...current, [name]: text }));
    setSubmittedNames((current) => without(current, name));
  }

  function saveField(name) {
    if (name in typedTexts) {
      submitTexts(pick(texts, [name]), (input) => runAction(({ workouts }) => workouts.editSet({ ...setKey, input })));
    }
  }

  function writeLoggedSet(input) {
    return runAction(async ({ workouts }) => {
      const { result } = await workouts.logSet({ ...setKey, input });
      Keyboard.dismiss();
      playSuccessHaptic();
      if (result.isRecord) {
        showToast({ message: t('workouts.toasts.newRecord') });
      }
    });
  }

  function logSet(overridingTexts) {
    setTypedTexts((current) => ({ ...current, ...overridingTexts }));
    return submitTexts({ ...texts, ...overridingTexts }, (input) => showDuringWrite(true, writeLoggedSet(input)));
  }

  function unlogSet() {
    playSelectionHaptic();
    const writePromise = runAction(({ workouts }) => workouts.unlogSet(setKey));
    return showDuringWrite(false, writePromise);
  }

  return { isLogged, texts, errors, changeText, saveField, logSet, unlogSet };
}
