import { INVITE_CODE_HOURS, INVITE_CODE_LENGTH } from '@thyme-left/domain/account';
import { useTranslation } from 'react-i18next';
import { RADII, SPACE } from '../../constants/theme';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { Sheet } from '../common/Sheet';
import { AllergySharingRow } from './AllergySharingRow';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;

export function InviteSheet({ invite, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useServices();
  const runAction = useRunAction();
  const code = `${invite.code.slice(0, GROUP_LENGTH)}-${invite.code.slice(GROUP_LENGTH)}`;

  const footer = (
    <>
      <Button
        grows
        variant="secondary"
        icon="copy-outline"
        label={t('household.invite.copy')}
        onPress={() => runAction(() => sharing.copyText(code), { message: t('household.invite.copied') })}
      />
      <Button
        grows
        icon="share-outline"
        label={t('household.invite.share')}
        onPress={() =>
          runAction(() => sharing.shareText(t('household.invite.shareText', { code, hours: INVITE_CODE_HOURS })))
        }
      />
    </>
  );

  return (
    <Sheet
      title={t('household.invite.label')}
      subtitle={t('household.invite.subtitle')}
      footer={footer}
      onClose={onClose}
    >
      <Column gap="xs" style={styles.codeBox}>
        <AppText selectable variant="step" color="success" align="center" maxScale={1.2} style={styles.code}>
          {code}
        </AppText>
        <AppText variant="caption" color="success" align="center">
          {t('household.invite.validity', { hours: INVITE_CODE_HOURS })}
        </AppText>
      </Column>
      <AppText color="secondaryText">{t('household.invite.instructions')}</AppText>
      <AllergySharingRow style={styles.allergyRow} />
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  codeBox: {
    paddingVertical: SPACE.lg,
    paddingHorizontal: SPACE.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: RADII.recipeCard,
    backgroundColor: colors.successFill,
  },
  code: { letterSpacing: 2 },
  allergyRow: { paddingHorizontal: 0 },
}));
