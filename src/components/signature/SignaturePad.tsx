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

  function startStroke(point: Point): void {
    setError(undefined);
    setStrokes(previous => [...previous, [point]]);
  }

  function extendStroke(point: Point): void {
    setStrokes(previous => [...previous.slice(0, -1), [...(previous.at(-1) ?? []), point]]);
  }

  const save = useAction(
    async () => {
      const svg = svgRef.current;
      // A tap leaves a dot, which is not a signature.
      if (!svg || !strokes.some(stroke => stroke.length > 1)) {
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

  return (
    <FullScreenModal label="Signature pad" onClose={onClose}>
      <Screen
        scrollable={false}
        header={<ScreenHeader title="Signature" leading="close" onLeadingPress={onClose} />}
        footer={
          <Row align="stretch">
            <Button
              label="Clear"
              variant="secondary"
              onPress={() => setStrokes([])}
              style={styles.clearButton}
            />
            <Button
              label="Save"
              loading={save.isRunning}
              onPress={save.run}
              style={styles.saveButton}
            />
          </Row>
        }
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
  clearButton: { flex: 2 },
  saveButton: { flex: 3 },
});
