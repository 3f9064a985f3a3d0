import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useDeviceValue, useStoreValue } from '../../hooks/useStoreValue';
import { useTheme } from '../../hooks/useTheme';
import { selectIsOwner } from '../../store/accountSelectors';
import { addEmailBreaks } from '../../utils/addEmailBreaks';
import { addUrlBreaks } from '../../utils/addUrlBreaks';
import { getArtworkTint } from '../../utils/artworkTint';
import { ConfirmRequestSheet } from '../account/ConfirmRequestSheet';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

export function MemberRow({ member }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLargeText, isNarrow } = useLayout();
  const isCurrentUser = useDeviceValue('account')?.user.id === member.id;
  const canRemove = useStoreValue('device', selectIsOwner) && !isCurrentUser;
  const [isConfirming, setIsConfirming] = useState(false);
  const { email } = member;
  const [name, domain] = email.split('@');
  // Without the avatar, a long word of the address fits one line.
  const hasAvatar = !isLargeText && !isNarrow;

  const avatar = (
    <View aria-hidden style={[styles.avatar, { backgroundColor: getArtworkTint(colors, email) }]}>
      <AppText variant="section" maxScale={1}>
        {email[0].toUpperCase()}
      </AppText>
    </View>
  );
  const removeButton = (
    <IconButton
      icon="person-remove-outline"
      size={20}
      color="danger"
      label={t('household.members.removeLabel', { email })}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <>
      <ListRow
        leading={hasAvatar && avatar}
        title={addEmailBreaks(name)}
        subtitle={t(isCurrentUser ? 'household.members.you' : 'household.members.other', {
          domain: addUrlBreaks(domain),
        })}
        detail={member.isOwner && <Badge tone="success" label={t('household.members.owner')} />}
        trailing={canRemove && removeButton}
      />
      {isConfirming && (
        <ConfirmRequestSheet
          isDestructive
          textKey="household.remove"
          textValues={{ email: addEmailBreaks(email) }}
          request={(actions) => actions.household.removeMember(member.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
