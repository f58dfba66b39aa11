import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MinusCircle } from 'react-native-feather/icons/MinusCircle';
import { useRunWriter } from '../../hooks/runs/useRunWriter';
import { saveAnswer } from '../../services/responses';
import { spacing } from '../../styles/metrics';
import type { TemplateItem } from '../../types/api';
import { Banner } from '../ui/Banner';
import { TextButton } from '../ui/TextButton';
import { NumberAnswer } from './NumberAnswer';
import { PassFailAnswer } from './PassFailAnswer';
import { ScanAnswer } from './ScanAnswer';
import { SignatureAnswer } from './SignatureAnswer';
import { TextAnswer } from './TextAnswer';
import type { AnswerProps } from './answerProps';

/** A photo item is answered in `AnswerEvidence`. */
const CONTROLS: Record<TemplateItem['kind'], ComponentType<AnswerProps> | null> = {
  passfail: PassFailAnswer,
  number: NumberAnswer,
  text: TextAnswer,
  scan: ScanAnswer,
  signature: SignatureAnswer,
  photo: null,
};

export function AnswerControl(props: AnswerProps): ReactElement | null {
  const { target, answer } = props;
  const write = useRunWriter();
  const Control = CONTROLS[target.item.kind];

  if (answer?.result === 'na' && target.item.kind !== 'passfail') {
    return (
      <Banner
        tone="neutral"
        icon={MinusCircle}
        message="Not applicable"
        action={
          <TextButton
            label="Undo"
            onPress={() => write(context => saveAnswer(context, target, { notApplicable: false }))}
            style={styles.undoButton}
          />
        }
      />
    );
  }
  return Control && <Control {...props} />;
}

const styles = StyleSheet.create({
  undoButton: { marginVertical: -spacing.sm },
});
