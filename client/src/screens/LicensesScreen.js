import { useTranslation } from 'react-i18next';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import LIBRARIES from '../constants/licenses.json';

export function LicensesScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('privacy.about.librariesTitle')}>
      <RowGroup>
        {LIBRARIES.map(({ name, license, copyright }) => (
          <ListRow key={name} title={name} subtitle={copyright ? `${license} · ${copyright}` : license} />
        ))}
      </RowGroup>
    </Screen>
  );
}
