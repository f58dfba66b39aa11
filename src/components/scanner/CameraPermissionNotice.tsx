import type { ReactElement } from 'react';
import { Camera } from 'react-native-feather/icons/Camera';
import { CameraOff } from 'react-native-feather/icons/CameraOff';
import { Settings } from 'react-native-feather/icons/Settings';
import type { Permission } from '../../hooks/app/usePermission';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

interface CameraPermissionNoticeProps {
  permission: Permission;
}

export function CameraPermissionNotice({ permission }: CameraPermissionNoticeProps): ReactElement {
  const isUnavailable = permission.state === 'unavailable';
  return (
    <Card>
      <EmptyState
        compact
        icon={CameraOff}
        tone="warning"
        title={isUnavailable ? 'No camera is available' : 'Camera access is off'}
        message={
          isUnavailable
            ? 'This phone has no camera that Shiftproof can use. Type the code below.'
            : 'Shiftproof needs the camera to read codes. Allow it, or type the code below.'
        }
      >
        {permission.state === 'requestable' && (
          <Button label="Allow camera" icon={Camera} compact onPress={permission.request} />
        )}
        <Button
          label="Open settings"
          variant="secondary"
          icon={Settings}
          compact
          onPress={permission.openSettings}
        />
      </EmptyState>
    </Card>
  );
}
