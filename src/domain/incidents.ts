import { z } from 'zod';
import type { Tone } from '../styles/colors';
import type { Schemas } from '../types/api';
import { createParagraphSchema } from './textSchemas';

export type IncidentSeverity = Schemas['IncidentSeverity'];

export const INCIDENT_SEVERITIES: IncidentSeverity[] = ['low', 'medium', 'high'];

export const SEVERITY_BADGES: Record<IncidentSeverity, { label: string; tone: Tone }> = {
  low: { label: 'Low', tone: 'neutral' },
  medium: { label: 'Medium', tone: 'warning' },
  high: { label: 'High', tone: 'danger' },
};

const MAX_TITLE_CHARACTER_COUNT = 50;

export const incidentFormSchema = z.object({
  severity: z.enum(INCIDENT_SEVERITIES),
  description: createParagraphSchema('Describe what happened'),
});

export type IncidentFormValues = z.infer<typeof incidentFormSchema>;

export const resolutionFormSchema = z.object({
  note: createParagraphSchema('Say what was done about it'),
});

/** An incident has no title, so lists show the start of its description's first line. */
export function getIncidentTitle({ description }: { description: string }): string {
  const characters = Array.from(description.trim().split('\n')[0] ?? '');
  if (characters.length <= MAX_TITLE_CHARACTER_COUNT) {
    return characters.join('');
  }
  const lastSpaceIndex = characters.lastIndexOf(' ', MAX_TITLE_CHARACTER_COUNT);
  const endIndex = lastSpaceIndex > 0 ? lastSpaceIndex : MAX_TITLE_CHARACTER_COUNT;
  return `${characters.slice(0, endIndex).join('')}…`;
}
