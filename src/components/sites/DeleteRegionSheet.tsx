import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Region } from '../../database/schema/organisation';
import { useAction } from '../../hooks/app/useAction';
import { useToast } from '../../hooks/app/useToast';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { deleteRegion } from '../../services/regions';
import { describeErrorCode } from '../../utils/errorMessages';
import { formatCount } from '../../utils/text';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Sheet } from '../ui/Sheet';
import { Typography } from '../ui/Typography';

interface DeleteRegionSheetProps {
  region: Region;
  siteCount: number;
  onClose: () => void;
}

export function DeleteRegionSheet({
  region,
  siteCount,
  onClose,
}: DeleteRegionSheetProps): ReactElement {
  const navigation = useNavigation();
  const context = useWriteContext(region.orgId);
  const { showSuccess } = useToast();
  const deletion = useAction(async () => {
    await deleteRegion(context, region);
    showSuccess('Region deleted');
    onClose();
  });

  function openSites(): void {
    onClose();
    navigation.navigate('Sites');
  }

  if (siteCount > 0) {
    const title = `${region.name} still has ${formatCount(siteCount, 'site')}`;
    return (
      <Sheet visible title={title} onClose={onClose}>
        <Typography variant="input" color="textMuted">
          {describeErrorCode('region_in_use')}
        </Typography>
        <Button label="Open sites" arrow onPress={openSites} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      visible
      title={`Delete ${region.name}?`}
      message="This region has no sites. It will be removed for everyone."
      confirmLabel="Delete region"
      loading={deletion.isRunning}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}
