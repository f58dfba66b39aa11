import { useState } from 'react';
import type { ReportFilter } from './useReportFilter';

interface NumberItemOption {
  /** Unique also where a copied template kept its item ids. */
  value: string;
  label: string;
  description: string;
  templateId: string;
  itemId: string;
}

interface NumberItemChoice {
  options: NumberItemOption[];
  /** The first option until another is chosen. Undefined when there is none. */
  selected: NumberItemOption | undefined;
  select: (value: string) => void;
}

/** Offers the number items of the filter's templates. */
export function useNumberItem({ templates = [], request }: ReportFilter): NumberItemChoice {
  const [selectedValue, select] = useState<string | null>(null);
  const options = templates
    .filter(({ template }) => request.templateId === null || template.id === request.templateId)
    .flatMap(({ template, items }) =>
      items
        .filter(item => item.kind === 'number')
        .map(item => ({
          value: `${template.id}:${item.id}`,
          label: item.label,
          description: template.name,
          templateId: template.id,
          itemId: item.id,
        })),
    );
  const selected = options.find(({ value }) => value === selectedValue) ?? options[0];
  return { options, selected, select };
}
