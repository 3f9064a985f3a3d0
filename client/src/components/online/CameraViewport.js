import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADII, SPACE } from '../../constants/theme';
import { useServices } from '../../hooks/useRuntime';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { ScanFrame } from './ScanFrame';

/** The camera's picture under a frame and a hint. The camera runs only while isEnabled and the screen has the focus. */
export function CameraViewport({ hint, isEnabled, isTorchOn, isLookingUp, isCompact, onDetect, onError }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { CameraPreview } = useServices().barcodeScanner;
  const isFocused = useIsFocused();

  return (
    <View style={[styles.viewport, !isCompact && styles.filling]}>
      {isEnabled && isFocused && (
        <CameraPreview isTorchOn={isTorchOn} onDetect={onDetect} onError={onError} style={StyleSheet.absoluteFill} />
      )}
      <ScanFrame />
      <Row style={styles.hint}>
        {isLookingUp && <ActivityIndicator aria-hidden color={colors.white} />}
        <AppText aria-live="polite" variant="label" color="white" align="center" maxScale={1.4} style={styles.hintText}>
          {isLookingUp ? t('online.scanner.lookingUp') : hint}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewport: {
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.lg,
    paddingTop: SPACE.xl,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.black,
  },
  filling: { flexGrow: 1 },
  hint: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.scrim,
  },
  hintText: { flexShrink: 1 },
}));
