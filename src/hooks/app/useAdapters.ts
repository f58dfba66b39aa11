import type { Adapters } from '../../adapters/types';
import { useRuntime } from './useRuntime';

export function useAdapters(): Adapters {
  return useRuntime().adapters;
}
