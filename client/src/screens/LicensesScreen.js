import { useTranslation } from 'react-i18next';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import LIBRARIES from '../constants/licenses.json';
import { addUrlBreaks } from '../utils/addUrlBreaks';

export function LicensesScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('privacy.about.librariesTitle')}>
      <RowGroup>
        {LIBRARIES.map(({ name, license, copyright }) => (
          <ListRow
            key={name}
            title={addUrlBreaks(name)}
            subtitle={copyright ? `${license} · ${addUrlBreaks(copyright)}` : license}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
