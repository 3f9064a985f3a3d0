import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ placeholder, value, onChangeText, ...textFieldProps }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      size={20}
      color="secondaryText"
      label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
      style={styles.clear}
    />
  );

  return (
    <TextField
      isLabelHidden
      label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="secondaryText" />}
      trailing={value === '' ? null : clearButton}
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -SPACE.sm },
});
