import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/metrics';

/** The padding of a screen's list, with rows and without. */
export const listStyles = StyleSheet.create({
  scrollContent: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  listContent: { padding: spacing.lg },
});
