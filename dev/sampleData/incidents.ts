import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/types/api';
import { createEntry } from '../api/account';
import { createPhoto, type Scene } from './images';
import { createRandom } from './random';
import { getShift, type SampleShift } from './shifts';
import type { SampleSite } from './sites';
import { addMinutes, HOUR_MINUTES } from './time';

interface IncidentDefinition {
  severity: Schemas['IncidentSeverity'];
  description: string;
  scene?: Scene;
  resolution: string;
}

export interface SampleIncident {
  incidentId: string;
  shift: SampleShift;
}

const INCIDENTS: IncidentDefinition[] = [
  {
    severity: 'high',
    description:
      'A customer slipped by the flower stand. She said she was unhurt and left her number.',
    scene: 'spill',
    resolution: 'Called the customer, who is fine. A non-slip mat is now in place.',
  },
  {
    severity: 'medium',
    description: 'Two bottles of whisky were taken at about 17:40. Nobody was approached.',
    resolution: 'Reported to the police with the camera footage.',
  },
  {
    severity: 'low',
    description: 'A shelf bracket in aisle 2 is bent. I moved the jars to the shelf below.',
    scene: 'shelves',
    resolution: 'Bracket replaced.',
  },
  {
    severity: 'medium',
    description: 'The driver left the delivery in front of the rear exit again.',
    scene: 'blockedExit',
    resolution: 'Raised with the depot manager.',
  },
];

const INCIDENT_DAYS_AGO = [9, 5, 1];

/** Reports a few incidents. The supervisor resolves all but the latest. */
export async function loadIncidents(
  { name, outbox, supervisor }: SampleSite,
  shifts: SampleShift[],
): Promise<SampleIncident[]> {
  const random = createRandom('incidents', name);
  const firstIndex = random.nextInteger(0, INCIDENTS.length - 1);
  const incidents = INCIDENT_DAYS_AGO.map((daysAgo, index) => {
    const definition = INCIDENTS[(firstIndex + index) % INCIDENTS.length] as IncidentDefinition;
    const shift = getShift(shifts, daysAgo, 'late');
    const createdAt = addMinutes(shift.start, 4 * HOUR_MINUTES + random.nextInteger(0, 50));
    return { ...definition, incidentId: randomUUID(), shift, createdAt };
  });

  for (const { incidentId, shift, severity, description, scene, createdAt } of incidents) {
    const payload = { action: 'create' as const, severity, description, createdAt };
    outbox.add(shift.worker, createEntry('incidents', payload, incidentId, createdAt));
    if (scene) {
      const parent = { parentCollection: 'incidents' as const, parentId: incidentId };
      outbox.addImage(shift.worker, parent, createPhoto(scene, random), createdAt);
    }
  }
  await outbox.flush();

  for (const { incidentId, resolution, createdAt } of incidents.slice(0, -1)) {
    const resolvedAt = addMinutes(createdAt, 16 * HOUR_MINUTES);
    const payload = { action: 'resolve' as const, note: resolution, resolvedAt };
    outbox.add(supervisor, createEntry('incidents', payload, incidentId, resolvedAt));
  }
  await outbox.flush();
  return incidents;
}
