import type { ReactElement } from 'react';
import { Archive } from 'react-native-feather/icons/Archive';
import { DownloadCloud } from 'react-native-feather/icons/DownloadCloud';
import type { Task } from '../../database/schema/tasks';
import { isTaskOpen } from '../../domain/tasks';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useStore';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useIsStreamLoaded } from '../../hooks/sync/useIsStreamLoaded';
import { notificationTapped } from '../../store/slices/notificationTap';
import { Banner } from '../ui/Banner';
import { TextButton } from '../ui/TextButton';

interface ReadOnlyNoticeProps {
  task: Task;
}

/** Explains why a task that was read from the server cannot be changed. */
export function ReadOnlyNotice({ task }: ReadOnlyNoticeProps): ReactElement {
  const dispatch = useAppDispatch();
  const { site } = useWorkspace();
  const isActiveSite = useAppSelector(state => state.workspace.siteId === site.id);
  const isSiteOnDevice = useIsStreamLoaded(site.id) ?? true;
  if (!isTaskOpen(task) || site.archived) {
    return (
      <Banner icon={Archive} message="This task is not kept on this phone, so it is read-only." />
    );
  }
  if (isActiveSite || isSiteOnDevice) {
    return <Banner icon={DownloadCloud} message="You can work on this task once it has synced." />;
  }
  // A change of site closes every screen. The notification router switches and then reopens this one.
  const target = {
    destination: 'task',
    orgId: task.orgId,
    siteId: site.id,
    docId: task.id,
  } as const;
  return (
    <Banner
      icon={DownloadCloud}
      message={`Switch to ${site.name} to work on this task.`}
      action={
        <TextButton label="Switch site" onPress={() => dispatch(notificationTapped(target))} />
      }
    />
  );
}
