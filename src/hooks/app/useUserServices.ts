import { createContext } from 'react';
import type { UserServices } from '../../services/userServices';
import { useRequiredContext } from './useRequiredContext';

export const UserServicesContext = createContext<UserServices | null>(null);

export function useUserServices(): UserServices {
  return useRequiredContext(UserServicesContext, 'UserServicesContext');
}
