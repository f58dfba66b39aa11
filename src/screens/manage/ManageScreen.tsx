import type { ReactElement } from 'react';
import { TabHeader } from '../../components/app/TabHeader';
import { Screen } from '../../components/ui/Screen';

export function ManageScreen(): ReactElement {
  return <Screen header={<TabHeader />} />;
}
