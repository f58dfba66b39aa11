import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type Svg from 'react-native-svg';
import { useAction } from '../../hooks/app/useAction';
import type { SignatureImage } from '../../services/media/capture';
import { spacing } from '../../styles/metrics';
import { describeError } from '../../utils/errorMessages';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { FullScreenModal } from '../ui/FullScreenModal';
import { Column, Row } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Typography } from '../ui/Typography';
import { type Point, SIGNATURE_SIZE, SignatureCanvas, type Stroke } from './SignatureCanvas';

interface SignaturePadProps {
  /** What the signature confirms. */
  subject: string;
  signerName: string;
  /** The pad closes when this resolves. A rejection is shown, and the strokes are kept. */
  onSave: (image: SignatureImage) => Promise<unknown>;
  onClose: () => void;
}

export function SignaturePad({
  subject,
  signerName,
  onSave,
  onClose,
}: SignaturePadProps): ReactElement {
  const svgRef = useRef<Svg>(null);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [error, setError] = useState<string>();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  // A tap leaves a dot, which is not a signature.
  const isSigned = strokes.some(stroke => stroke.length > 1);

  function startStroke(point: Point): void {
    setError(undefined);
    setIsConfirmingClose(false);
    setStrokes(previous => [...previous, [point]]);
  }

  function extendStroke(point: Point): void {
    setStrokes(previous => [...previous.slice(0, -1), [...(previous.at(-1) ?? []), point]]);
  }

  const save = useAction(
    async () => {
      const svg = svgRef.current;
      if (!svg || !isSigned) {
        setError('Sign in the box before saving');
        return;
      }
      const pngBase64 = await new Promise<string>(resolve =>
        svg.toDataURL(resolve, SIGNATURE_SIZE),
      );
      await onSave({ pngBase64, ...SIGNATURE_SIZE });
      onClose();
    },
    saveError => setError(describeError(saveError)),
  );

  function requestClose(): void {
    if (isSigned) {
      setIsConfirmingClose(true);
    } else {
      onClose();
    }
  }

  const buttons = (
    <Row align="stretch">
      <Button
        label="Clear"
        variant="secondary"
        disabled={strokes.length === 0}
        onPress={() => setStrokes([])}
        style={styles.narrowButton}
      />
      <Button label="Save" loading={save.isRunning} onPress={save.run} style={styles.wideButton} />
    </Row>
  );
  // A sheet would open behind this modal.
  const closeConfirmation = (
    <>
      <Typography variant="rowTitle" align="center" aria-live="polite">
        Discard this signature?
      </Typography>
      <Row align="stretch">
        <Button label="Discard" variant="danger" onPress={onClose} style={styles.narrowButton} />
        <Button
          label="Keep signing"
          variant="secondary"
          onPress={() => setIsConfirmingClose(false)}
          style={styles.wideButton}
        />
      </Row>
    </>
  );

  return (
    <FullScreenModal label="Signature pad" onClose={requestClose}>
      <Screen
        scrollable={false}
        header={<ScreenHeader title="Signature" leading="close" onLeadingPress={requestClose} />}
        footer={isConfirmingClose ? closeConfirmation : buttons}
      >
        <Column gap="lg" style={styles.content}>
          <Column gap="xs">
            <Typography
              variant="heading"
              align="center"
              numberOfLines={3}
              maxFontSizeMultiplier={1.4}
            >
              {subject}
            </Typography>
            <Typography color="textMuted" align="center" numberOfLines={1}>
              Recorded by {signerName}
            </Typography>
          </Column>
          <Field label="Signature" hideLabel error={error}>
            <SignatureCanvas
              ref={svgRef}
              strokes={strokes}
              onStrokeStart={startStroke}
              onStrokeMove={extendStroke}
            />
          </Field>
        </Column>
      </Screen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  // Not centred: the canvas must not move under the finger when the error disappears.
  content: { paddingHorizontal: spacing.lg, paddingTop: '12%' },
  narrowButton: { flex: 2 },
  wideButton: { flex: 3 },
});
