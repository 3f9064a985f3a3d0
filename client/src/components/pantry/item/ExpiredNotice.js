import { getItemRisk, isExpired } from '@thyme-left/domain/pantry';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useStoreValue';
import { Notice } from '../../common/Notice';

/** Says what an expired item's date means for its kind of food. */
export function ExpiredNotice({ item }) {
  const { t } = useTranslation();
  const today = useToday();

  if (item.qty === 0 || !isExpired(item, today)) {
    return null;
  }
  const risk = getItemRisk(item);
  return (
    <Notice
      tone={risk === 'high' ? 'danger' : 'warning'}
      title={t(`pantry.expired.${risk}.title`)}
      message={t(`pantry.expired.${risk}.message`)}
    />
  );
}
