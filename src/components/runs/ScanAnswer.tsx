import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Check } from 'react-native-feather/icons/Check';
import { Maximize } from 'react-native-feather/icons/Maximize';
import { X } from 'react-native-feather/icons/X';
import type { Scan } from '../../adapters/types';
import { MANUAL_SCAN_FORMAT } from '../../domain/barcode';
import { useRunWriter } from '../../hooks/runs/useRunWriter';
import { saveAnswer } from '../../services/responses';
import { spacing } from '../../styles/metrics';
import { joinDetails } from '../../utils/text';
import { ScannerModal } from '../scanner/ScannerModal';
import { Button } from '../ui/Button';
import { Field, useFieldBoxStyles } from '../ui/Field';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';
import type { AnswerProps } from './answerProps';

export function ScanAnswer({ target, answer, error }: AnswerProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const write = useRunWriter();
  const [isScanning, setIsScanning] = useState(false);
  const isFailed = answer?.result === 'fail';

  function saveScan({ value, format }: Scan): void {
    void write(context => saveAnswer(context, target, { value: value.trim(), scanFormat: format }));
  }

  return (
    <Field label={target.item.label} hideLabel error={error}>
      {answer?.result ? (
        <Row style={[boxStyles.box, styles.code]}>
          <IconTile icon={isFailed ? X : Check} tone={isFailed ? 'danger' : 'success'} />
          <Column grow gap="none">
            <Typography variant="rowTitle" numberOfLines={3}>
              {String(answer.value)}
            </Typography>
            <Typography variant="detail" color="textMuted">
              {joinDetails(
                answer.scanFormat === MANUAL_SCAN_FORMAT ? 'Typed by hand' : 'Scanned',
                !isFailed && target.item.expectedCode !== null && 'matches',
              )}
            </Typography>
          </Column>
          <TextButton label="Rescan" onPress={() => setIsScanning(true)} />
        </Row>
      ) : (
        <Button
          label="Scan code"
          variant="secondary"
          icon={Maximize}
          compact
          onPress={() => setIsScanning(true)}
        />
      )}
      <ScannerModal
        visible={isScanning}
        subject={target.item.label}
        onScan={saveScan}
        onClose={() => setIsScanning(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: spacing.sm, paddingLeft: spacing.sm, paddingRight: spacing.md },
});
