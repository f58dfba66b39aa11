import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { ShiftCardButton } from './ShiftCardButton';

interface ReportIncidentButtonProps {
  siteId: string;
}

export function ReportIncidentButton({ siteId }: ReportIncidentButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ShiftCardButton
      label="Report incident"
      icon={AlertTriangle}
      secondary
      onPress={() => navigation.navigate('IncidentForm', { siteId })}
    />
  );
}
