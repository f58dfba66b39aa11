import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useStore';
import { type AppearanceChoice, appearanceChosen } from '../../store/slices/preferences';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

const OPTIONS: { value: AppearanceChoice; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection(): ReactElement {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.preferences.appearance);
  return (
    <Section title="Appearance">
      <SegmentedControl
        label="Appearance"
        options={OPTIONS}
        value={appearance}
        onChange={choice => dispatch(appearanceChosen(choice))}
      />
    </Section>
  );
}
