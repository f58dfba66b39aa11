import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LeaveGuard } from '../../hooks/app/useLeaveGuard';
import type { OnlineSubmit } from '../../hooks/app/useOnlineSubmit';
import { spacing } from '../../styles/metrics';
import { Button } from '../ui/Button';
import { DiscardChangesSheet } from '../ui/DiscardChangesSheet';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Typography } from '../ui/Typography';

interface AccountFormScreenProps {
  title: string;
  heading: string;
  description: string;
  submitLabel: string;
  submission: OnlineSubmit;
  guard: LeaveGuard;
  children: ReactNode;
}

/** A short form that needs the server. Its failure shows beside the button, which stays in view. */
export function AccountFormScreen({
  title,
  heading,
  description,
  submitLabel,
  submission: { submit, isSubmitting, errorMessage },
  guard,
  children,
}: AccountFormScreenProps): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label={submitLabel} arrow loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <Column gap="xs" style={styles.introduction}>
        <Typography role="heading" variant="title">
          {heading}
        </Typography>
        <Typography variant="input" color="textMuted">
          {description}
        </Typography>
      </Column>
      {children}
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.sm },
});
