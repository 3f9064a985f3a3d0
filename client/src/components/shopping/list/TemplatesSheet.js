import { getPluralName, listStarterTemplates, toEntries } from '@thyme-left/domain/shopping';
import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useRunAction } from '../../../hooks/useRunAction';
import { useListItems } from '../../../hooks/useShoppingLists';
import { useProfile, useStoreValue } from '../../../hooks/useStoreValue';
import { IconButton } from '../../common/IconButton';
import { ListRow } from '../../common/ListRow';
import { Row } from '../../common/Row';
import { Sheet } from '../../common/Sheet';

const MAX_NAMED_FOODS = 4;

/** The user's templates and the starters. A tap adds one to the list with listId. */
export function TemplatesSheet({ listId, onClose }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const profile = useProfile();
  const listItems = useListItems();
  const templates = useStoreValue('shopping', (state) => state.shoppingLists).filter((list) => list.isTemplate);

  async function applyTemplate(entries) {
    const message = ({ count }) => t('shopping.added', { count });
    if (await runAction((actions) => actions.shopping.applyTemplate(entries, listId), { message, canUndo: true })) {
      onClose();
    }
  }

  function deleteTemplate(templateId) {
    runAction((actions) => actions.shopping.deleteList(templateId), {
      message: t('shopping.templates.deleted'),
      canUndo: true,
    });
  }

  function getRowProps(entries) {
    const names = entries.slice(0, MAX_NAMED_FOODS).map(getPluralName).join(', ');
    const subtitle = t('shopping.templates.foods', {
      names: upperFirst(names),
      count: Math.max(0, entries.length - MAX_NAMED_FOODS),
    });
    return { subtitle, trailing: null, onPress: () => applyTemplate(entries) };
  }

  return (
    <Sheet isFlush title={t('shopping.templates.title')} subtitle={t('shopping.templates.subtitle')} onClose={onClose}>
      {templates.map(({ id, name }) => (
        <Row key={id} style={styles.ownTemplate}>
          <ListRow
            emoji="📝"
            title={name}
            style={styles.row}
            {...getRowProps(toEntries(listItems.filter((item) => item.listId === id)))}
          />
          <IconButton
            icon="trash-outline"
            size={20}
            color="secondaryText"
            label={t('shopping.templates.delete', { name })}
            onPress={() => deleteTemplate(id)}
          />
        </Row>
      ))}
      {listStarterTemplates(profile).map(({ id, picture, entries }) => (
        <ListRow key={id} emoji={picture} title={t(`shopping.templates.starters.${id}`)} {...getRowProps(entries)} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ownTemplate: { gap: 0, paddingRight: SPACE.sm },
  row: { flex: 1, paddingRight: 0 },
});
