import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useRuntime } from '../../hooks/app/useRuntime';
import { UserServicesContext } from '../../hooks/app/useUserServices';
import type { UserServices } from '../../services/userServices';

interface UserProviderProps {
  serverUrl: string;
  userId: string;
  children: ReactNode;
}

/** Opens the signed-in user's database and renders its children once that is done. */
export function UserProvider({
  serverUrl,
  userId,
  children,
}: UserProviderProps): ReactElement | null {
  const { userServicesRegistry } = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const [services, setServices] = useState<UserServices | null>(null);

  useEffect(() => {
    userServicesRegistry.open(serverUrl, userId).then(setServices, showBoundary);
  }, [userServicesRegistry, serverUrl, userId, showBoundary]);

  if (services?.userId !== userId) {
    return null;
  }
  return <UserServicesContext value={services}>{children}</UserServicesContext>;
}
