import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppLogo } from '../common/AppLogo';
import { AppText } from '../common/AppText';
import { ArtworkScene } from '../common/ArtworkScene';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Screen } from '../common/Screen';
import { RestoreBackupButton } from '../privacy/RestoreBackupButton';

const EMOJI_BY_BENEFIT = { track: '🔔', plan: '🗓️', shop: '🛒' };
const LOGO_SIZE = 64;

export function WelcomeStep({ onStart }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isNarrow } = useLayout();

  return (
    <Screen hasTopBar={false} footer={<Button grows label={t('onboarding.welcome.start')} onPress={onStart} />}>
      <Column gap="md" style={[styles.content, { paddingTop: insets.top }]}>
        <Card isFlush>
          <ArtworkScene emoji="🥗" sideEmojis={['🥑', '🍅', '🍋', '🥕']} tintKey="🥑" height={isNarrow ? 140 : 200} />
          <Column align="center" gap="xs" style={styles.brand}>
            <AppLogo size={LOGO_SIZE} />
            <AppText role="heading" variant="title">
              {t('common.appName')}
            </AppText>
            <AppText color="secondaryText" align="center">
              {t('common.tagline')}
            </AppText>
          </Column>
        </Card>
        <RowGroup>
          {Object.entries(EMOJI_BY_BENEFIT).map(([benefit, emoji]) => (
            <ListRow
              key={benefit}
              emoji={emoji}
              title={t(`onboarding.welcome.${benefit}.title`)}
              subtitle={t(`onboarding.welcome.${benefit}.subtitle`)}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="secondaryText" align="center">
          {t('onboarding.welcome.privacy')}
        </AppText>
        <RestoreBackupButton isSmall variant="text" />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  brand: { marginTop: -LOGO_SIZE / 2 + SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
