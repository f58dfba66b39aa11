import type { TemplateItem } from '../../src/types/api';
import type { Scene } from './images';
import type { ShiftName } from './shifts';

/** How an item fails, and how its corrective task is closed. */
export interface Failure {
  value: boolean | number | string;
  note: string;
  scene?: Scene;
  fix?: { comment: string; scene: Scene };
}

/** A template item, with what people answer to it. */
export interface ItemDefinition {
  fields: Partial<TemplateItem>;
  /** The passing values of a number or text item. */
  values?: (number | string)[];
  /** What a photo item shows. */
  scene?: Scene;
  failure?: Failure;
}

export interface ChecklistDefinition {
  name: string;
  /** Null for an ad hoc checklist. */
  dueTime: string | null;
  shiftName: ShiftName;
  startTime: string;
  /** The share of days on which somebody runs it. */
  runProbability: number;
  /** Leaves today's run unfinished, so that there is always one to continue. */
  isUnfinishedToday?: boolean;
  items: ItemDefinition[];
}

const FOOD = 'Food safety';
const PREMISES = 'Premises';
const SIGN_OFF = 'Sign-off';

function defineCheck(label: string, section: string | null, failureNote: string): ItemDefinition {
  return { fields: { label, section }, failure: { value: false, note: failureNote } };
}

function defineFridge(label: string, section: string): ItemDefinition {
  return {
    fields: { label, section, kind: 'number', min: 0, max: 5, unit: '°C', critical: true },
    values: [1.8, 2.2, 2.6, 3, 3.1, 3.4, 3.9, 4.2],
    failure: {
      value: 7.8,
      note: 'Door was left ajar. Stock moved to the walk-in chiller.',
      scene: 'fridge',
      fix: { comment: 'Door seal replaced. Back to 3 °C after an hour.', scene: 'fridge' },
    },
  };
}

function defineFreezer(label: string): ItemDefinition {
  return {
    fields: { label, section: 'Freezers', kind: 'number', max: -18, unit: '°C', critical: true },
    values: [-22, -21.5, -20.4, -20, -19.2, -18.5],
    failure: {
      value: -13.5,
      note: 'Heavy ice on the fan cover.',
      fix: { comment: 'Defrosted and restocked. Holding at -20 °C.', scene: 'fridge' },
    },
  };
}

function defineSignature(label: string, section: string | null): ItemDefinition {
  return { fields: { label, section, kind: 'signature' } };
}

const FIRE_EXIT: ItemDefinition = {
  fields: {
    label: 'Fire exit is clear',
    section: PREMISES,
    guidance: 'Push the bar and check that the door opens fully.',
    safetyCritical: true,
  },
  failure: {
    value: false,
    note: 'Delivery boxes are blocking the rear exit.',
    scene: 'blockedExit',
    fix: { comment: 'Boxes moved to bay 2.', scene: 'clearExit' },
  },
};

const DRY_FLOOR: ItemDefinition = {
  fields: { label: 'Floors are clean and dry', section: PREMISES, critical: true },
  failure: {
    value: false,
    note: 'Water by the flower stand. Sign is out.',
    scene: 'spill',
    fix: { comment: 'Mopped, and the cracked bucket is replaced.', scene: 'cleanFloor' },
  },
};

const EXTINGUISHER_TAG: ItemDefinition = {
  fields: {
    label: 'Scan the fire extinguisher tag',
    section: PREMISES,
    kind: 'scan',
    expectedCode: 'EXT-0142',
  },
  failure: { value: 'EXT-0157', note: 'This is the spare from the stock room.' },
};

export const STORE_CHECKLISTS: ChecklistDefinition[] = [
  {
    name: 'Opening checks',
    dueTime: '07:00',
    shiftName: 'early',
    startTime: '06:13',
    runProbability: 0.97,
    items: [
      defineCheck('Hand wash stations are stocked', FOOD, 'No paper towels at the deli sink.'),
      defineFridge('Dairy fridge temperature', FOOD),
      defineCheck('No out-of-date stock on display', FOOD, 'Four yoghurts removed and logged.'),
      defineCheck('Allergen labels are in place', FOOD, 'Label missing on the seeded rolls.'),
      defineCheck('No signs of pests', FOOD, 'Torn flour bag in the stock room.'),
      FIRE_EXIT,
      DRY_FLOOR,
      EXTINGUISHER_TAG,
      defineCheck('Lights and signs are working', PREMISES, 'One tube is out in aisle 3.'),
      {
        fields: { label: 'Photo of the front display', section: SIGN_OFF, kind: 'photo' },
        scene: 'shelves',
      },
      {
        fields: { label: 'Anything to report?', section: SIGN_OFF, kind: 'text', required: false },
        values: ['All fine.', 'Bread arrived 20 minutes late.', 'Till 2 is low on change.'],
      },
      defineSignature('Opened by', SIGN_OFF),
    ],
  },
  {
    name: 'Fridge temperatures',
    dueTime: '11:00',
    shiftName: 'early',
    startTime: '10:05',
    runProbability: 0.9,
    isUnfinishedToday: true,
    items: [
      defineFridge('Dairy fridge', 'Fridges'),
      defineFridge('Meat and fish fridge', 'Fridges'),
      defineFridge('Deli counter', 'Fridges'),
      defineFridge('Walk-in chiller', 'Fridges'),
      defineFreezer('Frozen meals'),
      defineFreezer('Ice cream'),
      defineCheck('Probe is wiped and stored', 'Equipment', 'Out of probe wipes.'),
    ],
  },
  {
    name: 'Afternoon clean',
    dueTime: '16:00',
    shiftName: 'late',
    startTime: '15:10',
    runProbability: 0.85,
    items: [
      defineCheck('Counters and scales are sanitised', FOOD, 'Sanitiser has run out.'),
      defineCheck('Slicer is stripped and cleaned', FOOD, 'In use all afternoon.'),
      DRY_FLOOR,
      defineCheck('Bins are emptied', PREMISES, 'The yard bin is full.'),
      defineCheck('Baskets are wiped', PREMISES, 'Only half done before the rush.'),
    ],
  },
  {
    name: 'Closing checks',
    dueTime: '22:00',
    shiftName: 'late',
    startTime: '21:30',
    runProbability: 0.93,
    items: [
      defineFridge('Walk-in chiller temperature', FOOD),
      defineCheck('Reduced stock is removed', FOOD, 'Bakery rack still to clear.'),
      {
        fields: { label: 'Food waste', section: FOOD, kind: 'number', unit: 'kg' },
        values: [1.5, 2.4, 3, 4.2],
      },
      FIRE_EXIT,
      defineCheck('Tills are cashed up and the safe is locked', PREMISES, 'Till 1 is £5 short.'),
      defineCheck('Back door is bolted', PREMISES, 'The lower bolt sticks.'),
      defineSignature('Closed by', SIGN_OFF),
    ],
  },
  {
    name: 'Delivery check',
    dueTime: null,
    shiftName: 'early',
    startTime: '08:20',
    runProbability: 0.35,
    items: [
      { fields: { label: 'Supplier', kind: 'text' }, values: ['Meadow Dairy', 'Kent Growers'] },
      {
        fields: { label: 'Scan the delivery note', kind: 'scan' },
        values: ['DN-48213', 'DN-48377', 'DN-48502'],
      },
      {
        fields: { label: 'Chilled goods temperature', kind: 'number', max: 8, unit: '°C' },
        values: [3.5, 4.1, 5.2],
        failure: { value: 10.4, note: 'Two trays refused and sent back.' },
      },
      defineCheck('Packaging is undamaged', null, 'One case of eggs is crushed.'),
      { fields: { label: 'Photo of the goods', kind: 'photo' }, scene: 'fridge' },
      defineSignature('Received by', null),
    ],
  },
  {
    name: 'Safety walk',
    dueTime: null,
    shiftName: 'late',
    startTime: '17:00',
    runProbability: 0.15,
    items: [
      FIRE_EXIT,
      EXTINGUISHER_TAG,
      DRY_FLOOR,
      defineCheck('First aid kit is complete', PREMISES, 'No blue plasters left.'),
      defineSignature('Walked by', SIGN_OFF),
    ],
  },
];

export const CAFE_CHECKLISTS: ChecklistDefinition[] = [
  {
    name: 'Café opening',
    dueTime: '07:30',
    shiftName: 'early',
    startTime: '06:30',
    runProbability: 0.95,
    items: [
      defineFridge('Milk fridge temperature', FOOD),
      defineCheck('Coffee machine is flushed', FOOD, 'The left group head is leaking.'),
      DRY_FLOOR,
      defineSignature('Opened by', SIGN_OFF),
    ],
  },
];
