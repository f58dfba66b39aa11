import { type ReactElement, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Edit3 } from 'react-native-feather/icons/Edit3';
import { X } from 'react-native-feather/icons/X';
import { Zap } from 'react-native-feather/icons/Zap';
import { ZapOff } from 'react-native-feather/icons/ZapOff';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Scan } from '../../adapters/types';
import { useAdapters } from '../../hooks/app/useAdapters';
import { useFrameAgreement } from '../../hooks/scanner/useFrameAgreement';
import { fixedColors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { ColorSchemeContext } from '../../styles/theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import { Viewfinder } from './Viewfinder';

interface CameraViewProps {
  subject?: string;
  isCameraAllowed: boolean;
  onScan: (scan: Scan) => void;
  onError: () => void;
  onTypeCode: () => void;
  onClose: () => void;
}

export function CameraView({
  subject,
  isCameraAllowed,
  onScan,
  onError,
  onTypeCode,
  onClose,
}: CameraViewProps): ReactElement {
  const { CodeScanner } = useAdapters();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { handleFrame, hasSeveralCodes } = useFrameAgreement(onScan);

  return (
    <ColorSchemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <View style={styles.screen}>
        <View style={StyleSheet.absoluteFill}>
          {isCameraAllowed && (
            <CodeScanner isActive isTorchOn={isTorchOn} onFrame={handleFrame} onError={onError} />
          )}
        </View>
        <Row style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
          <IconButton icon={X} label="Close" onPress={onClose} />
          <Typography role="heading" variant="heading" align="center" style={styles.title}>
            Scan code
          </Typography>
          <IconButton
            icon={isTorchOn ? Zap : ZapOff}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            color={isTorchOn ? 'warning' : 'text'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
        <Viewfinder />
        <Column gap="lg" style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Column gap="xs">
            {subject ? (
              <Typography variant="heading" align="center" numberOfLines={2}>
                {subject}
              </Typography>
            ) : null}
            <Typography aria-live="polite" align="center">
              {hasSeveralCodes
                ? 'There is more than one code in view. Move closer to the one you need.'
                : 'Hold the barcode or QR code inside the frame.'}
            </Typography>
          </Column>
          <Button label="Type the code" variant="secondary" icon={Edit3} onPress={onTypeCode} />
        </Column>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.black },
  header: { padding: spacing.xs, backgroundColor: fixedColors.scrim },
  title: { flex: 1 },
  footer: { padding: spacing.lg, backgroundColor: fixedColors.scrim },
});
