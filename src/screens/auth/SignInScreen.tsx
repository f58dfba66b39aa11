import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { LogOut } from 'react-native-feather/icons/LogOut';
import { BrandHeader } from '../../components/auth/BrandHeader';
import { EmailField } from '../../components/auth/EmailField';
import { ForgotPasswordButton } from '../../components/auth/ForgotPasswordButton';
import { SingleSignOnButton } from '../../components/auth/SingleSignOnButton';
import { PASSWORD_FIELD } from '../../components/auth/fieldPresets';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { FormTextField } from '../../components/ui/FormTextField';
import { Column, Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { TextButton } from '../../components/ui/TextButton';
import { Typography } from '../../components/ui/Typography';
import { signInSchema } from '../../domain/accountForms';
import { formatServerUrl } from '../../domain/serverUrl';
import { useOnlineSubmit } from '../../hooks/app/useOnlineSubmit';
import { useAppSelector } from '../../hooks/app/useStore';
import { useTextScale } from '../../hooks/app/useTextScale';
import { useAuthOptions } from '../../hooks/auth/useAuthOptions';
import { useAuthSession } from '../../hooks/auth/useAuthSession';
import { spacing } from '../../styles/metrics';
import { describeErrorCode } from '../../utils/errorMessages';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const { serverUrl, signOutCause } = useAppSelector(state => state.account);
  const canRegister = useAuthOptions()?.registrationOpen ?? true;
  const { signIn } = useAuthSession();
  const textScale = useTextScale();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submit, isSubmitting, errorMessage } = useOnlineSubmit(
    form,
    data => signIn({ url: '/auth/login', data }),
    { invalid_credentials: 'password' },
  );

  return (
    <Screen background="surface">
      <BrandHeader tagline="Sign in to start your shift" />
      <Column gap="lg" style={styles.form}>
        {signOutCause ? (
          <Banner tone="warning" icon={LogOut} message={describeErrorCode(signOutCause)} />
        ) : null}
        <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
        <FormTextField
          {...PASSWORD_FIELD}
          control={form.control}
          name="password"
          onSubmitEditing={submit}
        />
        <ForgotPasswordButton
          onPress={() =>
            navigation.navigate('RequestResetCode', { email: form.getValues('email') })
          }
        />
        <ErrorBanner message={errorMessage} />
        <Column>
          <Button label="Sign in" arrow loading={isSubmitting} onPress={submit} />
          <SingleSignOnButton />
        </Column>
      </Column>
      <Column gap="none">
        <Row gap="none" justify="center" wrap style={{ columnGap: spacing.xs * textScale }}>
          <Typography color="textMuted">New here?</Typography>
          <TextButton label="Use an invite" onPress={() => navigation.navigate('AcceptInvite')} />
          {canRegister && (
            <>
              <Typography color="textMuted">or</Typography>
              <TextButton
                label="create an account"
                accessibilityLabel="Create an account"
                onPress={() => navigation.navigate('Register')}
              />
            </>
          )}
        </Row>
        <Row justify="center" wrap>
          <Typography color="textMuted">{formatServerUrl(serverUrl)}</Typography>
          <TextButton label="Change server" onPress={() => navigation.navigate('ChangeServer')} />
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 2, paddingHorizontal: spacing.sm },
});
