import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/metrics';
import { TextButton } from '../ui/TextButton';

interface ForgotPasswordButtonProps {
  onPress: () => void;
}

/** Sits close under a password field. */
export function ForgotPasswordButton({ onPress }: ForgotPasswordButtonProps): ReactElement {
  return <TextButton label="Forgot password?" onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginTop: -spacing.lg, marginBottom: -spacing.md },
});
