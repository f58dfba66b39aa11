import type { ReactElement } from 'react';
import { MinusCircle } from 'react-native-feather/icons/MinusCircle';
import { Paperclip } from 'react-native-feather/icons/Paperclip';
import { RotateCcw } from 'react-native-feather/icons/RotateCcw';
import { Trash2 } from 'react-native-feather/icons/Trash2';
import { useRunWriter } from '../../hooks/runs/useRunWriter';
import { removeAnswerMedia, saveAnswer } from '../../services/responses';
import { type MenuAction, MenuButton } from '../ui/MenuButton';
import type { AnswerProps } from './answerProps';

interface ItemMenuProps extends Pick<AnswerProps, 'target' | 'answer'> {
  onAddEvidence: () => void;
}

const CLEARED_ANSWER = { value: null, notApplicable: false, scanFormat: null };

export function ItemMenu({ target, answer, onAddEvidence }: ItemMenuProps): ReactElement {
  const write = useRunWriter();
  const { item } = target;
  const signature = answer?.media.find(({ kind }) => kind === 'signature');
  const actions: MenuAction[] = [
    { label: 'Add a note or photo', icon: Paperclip, onPress: onAddEvidence },
  ];

  if (item.kind !== 'passfail' && answer?.result !== 'na') {
    actions.push({
      label: 'Mark as not applicable',
      description: item.critical ? 'A critical item needs a note that says why' : undefined,
      icon: MinusCircle,
      onPress: () => write(context => saveAnswer(context, target, { notApplicable: true })),
    });
  }
  // A number or a text is cleared in its own field, and a photo in the viewer.
  if (answer?.result && (item.kind === 'passfail' || item.kind === 'scan')) {
    actions.push({
      label: 'Clear my answer',
      icon: RotateCcw,
      onPress: () => write(context => saveAnswer(context, target, CLEARED_ANSWER)),
    });
  }
  if (signature) {
    actions.push({
      label: 'Remove signature',
      description: 'It will no longer be part of the record',
      icon: Trash2,
      destructive: true,
      onPress: () => write(context => removeAnswerMedia(context, target, signature)),
    });
  }

  return <MenuButton title={item.label} label={`More for ${item.label}`} actions={actions} />;
}
