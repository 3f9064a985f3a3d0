import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStoreValue } from '../../hooks/useStoreValue';
import { CheckCircle } from '../common/CheckCircle';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';

const OPTIONS = [
  { name: 'add', value: true },
  { name: 'replace', value: false },
];

export function OwnItemsQuestion({ addsOwnItems, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemCount = useStoreValue('pantry', (state) => state.pantryItems.length);

  return (
    <>
      <SectionHeading title={t('household.join.itemsQuestion')} />
      <View role="radiogroup" aria-label={t('household.join.itemsQuestion')}>
        <RowGroup>
          {OPTIONS.map(({ name, value }) => (
            <ListRow
              key={name}
              role="radio"
              aria-checked={value === addsOwnItems}
              title={t(`household.join.${name}.title`)}
              subtitle={t(`household.join.${name}.subtitle`)}
              trailing={<CheckCircle isChecked={value === addsOwnItems} />}
              onPress={() => onChange(value)}
            />
          ))}
        </RowGroup>
      </View>
      {!addsOwnItems && (
        <Notice
          tone="warning"
          message={t('household.join.replaceWarning', { count: itemCount })}
          actionLabel={t('household.join.backup')}
          onAction={() => navigation.navigate('Backup')}
        />
      )}
    </>
  );
}
