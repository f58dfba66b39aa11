import type { ReactElement } from 'react';
import { Plus } from 'react-native-feather/icons/Plus';
import { PackList } from '../../components/exports/PackList';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { isManager } from '../../domain/permissions';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { ScreenProps } from '../../types/navigation';

const TITLE = 'Inspection packs';

export function InspectionPackScreen({ navigation }: ScreenProps<'InspectionPack'>): ReactElement {
  const { member } = useWorkspace();
  if (!isManager(member)) {
    return <UnavailableScreen title={TITLE} />;
  }
  return (
    <Screen
      header={<ScreenHeader title={TITLE} />}
      footer={
        <Button label="New pack" icon={Plus} onPress={() => navigation.navigate('NewPack')} />
      }
    >
      <PackList />
    </Screen>
  );
}
