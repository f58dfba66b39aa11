import type { ReactElement } from 'react';
import { Info } from 'react-native-feather/icons/Info';
import { PackFields } from '../../components/exports/PackFields';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { ConnectionNotice } from '../../components/members/ConnectionNotice';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { isManager } from '../../domain/permissions';
import { usePackForm } from '../../hooks/exports/usePackForm';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { ScreenProps } from '../../types/navigation';

const TITLE = 'New inspection pack';

export function NewPackScreen({ navigation }: ScreenProps<'NewPack'>): ReactElement {
  const { member } = useWorkspace();
  const { form, today, submit, isSubmitting, errorMessage } = usePackForm(navigation.goBack);
  if (!isManager(member)) {
    return <UnavailableScreen title={TITLE} />;
  }
  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <Button label="Create pack" loading={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={TITLE} leading="close" />} footer={footer}>
      <ConnectionNotice message="Creating a pack needs a connection." />
      <PackFields form={form} today={today} />
      <Banner
        icon={Info}
        message="The pack shows everything that has synced, as it is: missed days, changed answers and late syncs too."
      />
    </Screen>
  );
}
