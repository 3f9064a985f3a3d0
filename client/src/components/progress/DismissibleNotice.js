import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { IconButton } from '../common/IconButton';
import { Picture } from '../common/Picture';
import { Row } from '../common/Row';

export function DismissibleNotice({ tone, emoji, title, message, onDismiss }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();

  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors[`${tone}Fill`] }]}>
      {!isLargeText && <Picture emoji={emoji} size={44} />}
      <Column fills>
        <AppText variant="row" color={tone} maxScale={1.7}>
          {title}
        </AppText>
        <AppText variant="caption" color={tone}>
          {message}
        </AppText>
      </Column>
      <IconButton icon="close" size={20} color={tone} label={t('progress.dismiss', { title })} onPress={onDismiss} />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: SPACE.md, paddingLeft: SPACE.lg, paddingRight: SPACE.xs, borderRadius: RADII.card },
});
