import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Key } from 'react-native-feather/icons/Key';
import { useAction } from '../../hooks/app/useAction';
import { useAdapters } from '../../hooks/app/useAdapters';
import { useAppSelector } from '../../hooks/app/useStore';
import { useAuthOptions } from '../../hooks/auth/useAuthOptions';
import { useAuthSession } from '../../hooks/auth/useAuthSession';
import { authorizeInBrowser } from '../../services/singleSignOn';
import { createThemedStyles } from '../../styles/theme';
import { describeError } from '../../utils/errorMessages';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface SingleSignOnButtonProps {
  /** An invite to accept while signing in. */
  inviteCode?: string;
}

/** Renders nothing unless the server has a provider. */
export function SingleSignOnButton({ inviteCode }: SingleSignOnButtonProps): ReactElement | null {
  const styles = useStyles();
  const { browser } = useAdapters();
  const { signIn } = useAuthSession();
  const serverUrl = useAppSelector(state => state.account.serverUrl);
  const providerName = useAuthOptions()?.ssoProviderName;
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const signInAction = useAction(
    async () => {
      setErrorMessage(null);
      const grant = await authorizeInBrowser(browser, serverUrl);
      await signIn({ url: '/auth/oidc/token', data: { ...grant, inviteCode } });
    },
    error => setErrorMessage(describeError(error)),
  );

  if (!providerName) {
    return null;
  }
  return (
    <Column>
      <Row>
        <View style={styles.rule} />
        <Typography color="textMuted">or</Typography>
        <View style={styles.rule} />
      </Row>
      <ErrorBanner message={errorMessage} />
      <Button
        label={`Use ${providerName}`}
        variant="secondary"
        icon={Key}
        loading={signInAction.isRunning}
        onPress={signInAction.run}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    rule: { flex: 1, height: 1, backgroundColor: colors.border },
  }),
);
