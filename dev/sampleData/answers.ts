import { MANUAL_SCAN_FORMAT } from '../../src/domain/barcode';
import type { TemplateItem } from '../../src/types/api';
import type { Account } from '../api/account';
import { createAnswerEntry, type RunAddress } from '../api/runs';
import type { Failure, ItemDefinition } from './checklistDefinitions';
import { createPhoto, createSignature, type SampleImage } from './images';
import type { SampleOutbox } from './outbox';
import type { Random } from './random';
import { addMinutes } from './time';

/** What stays the same for every answer of a run. */
export interface AnswerContext {
  outbox: SampleOutbox;
  run: RunAddress;
  worker: Account;
  random: Random;
}

const CRITICAL_FAILURE_PROBABILITY = 0.03;
const FAILURE_PROBABILITY = 0.05;
const TYPING_ERROR_PROBABILITY = 0.03;
const MANUAL_SCAN_PROBABILITY = 0.15;

function chooseImage(
  { worker, random }: AnswerContext,
  item: TemplateItem,
  scene: ItemDefinition['scene'],
): SampleImage | undefined {
  if (item.kind === 'signature') {
    return createSignature(worker.displayName);
  }
  return scene && createPhoto(scene, random);
}

/** Adds one answer with its evidence, and returns the failure if the answer is one. */
export function addAnswer(
  context: AnswerContext,
  item: TemplateItem,
  definition: ItemDefinition,
  answeredAt: string,
): Failure | undefined {
  const { outbox, run, worker, random } = context;
  const failureProbability = item.critical ? CRITICAL_FAILURE_PROBABILITY : FAILURE_PROBABILITY;
  const failure = random.nextBoolean(failureProbability) ? definition.failure : undefined;
  const value =
    failure?.value ??
    random.nextElement<Failure['value']>(definition.values ?? [item.expectedCode ?? true]);
  const scanFormat = random.nextBoolean(MANUAL_SCAN_PROBABILITY) ? MANUAL_SCAN_FORMAT : 'qr';

  if (typeof value === 'number' && random.nextBoolean(TYPING_ERROR_PROBABILITY)) {
    const mistyped = { value: Math.round(value * 10), answeredAt: addMinutes(answeredAt, -0.5) };
    outbox.add(worker, createAnswerEntry(run, worker, item, mistyped));
  }
  const entry = createAnswerEntry(run, worker, item, {
    value,
    answeredAt,
    note: failure?.note ?? null,
    scanFormat: item.kind === 'scan' ? scanFormat : null,
  });
  outbox.add(worker, entry);

  const image = chooseImage(context, item, failure?.scene ?? definition.scene);
  if (image) {
    const parent = { parentCollection: 'responses' as const, parentId: entry.docId };
    outbox.addImage(worker, parent, image, answeredAt);
  }
  return failure;
}
