import { noteTextSchema } from '@thyme-left/domain/shopping';
import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { ValueSheet } from '../ValueSheet';

export function NoteSheet({ line: { item }, onClose }) {
  const { t } = useTranslation();
  const runAction = useRunAction();

  return (
    <ValueSheet
      title={upperFirst(item.name)}
      label={t('shopping.line.note')}
      placeholder={t('shopping.line.notePlaceholder')}
      schema={noteTextSchema}
      initialText={item.note ?? ''}
      onSubmit={(note) => runAction((actions) => actions.shopping.setNote(item.id, note))}
      onClose={onClose}
    />
  );
}
