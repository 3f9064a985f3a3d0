import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

/** Leaves the screen. With isClose, it shows a cross instead of an arrow. */
export function BackButton({ isClose = false, variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      variant={variant}
      icon={isClose ? 'close' : 'arrow-back'}
      label={t(isClose ? 'common.close' : 'common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
