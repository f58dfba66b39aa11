import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/metrics';

/** The padding that the three lists of the Checklists tab share. */
export const listStyles = StyleSheet.create({
  scrollContent: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  listContent: { padding: spacing.lg },
});
