import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BrandHeader } from '../../components/auth/BrandHeader';
import { ServerAddressField } from '../../components/auth/ServerAddressField';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { useServerForm } from '../../hooks/auth/useServerForm';

/** Comes before Sign in when the build names no server. */
export function ConnectServerScreen(): ReactElement {
  const serverForm = useServerForm();
  const { submit, isSubmitting } = serverForm.submission;
  return (
    <Screen
      background="surface"
      footer={<Button label="Connect" arrow loading={isSubmitting} onPress={submit} />}
    >
      <BrandHeader tagline="Connect to your organisation’s server" />
      <Column style={styles.form}>
        <ServerAddressField serverForm={serverForm} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 3 },
});
