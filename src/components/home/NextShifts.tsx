import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/app/useNow';
import { useUpcomingShifts } from '../../hooks/shifts/useUpcomingShifts';
import { UpcomingShiftRow } from '../shifts/UpcomingShiftRow';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';

const MAX_ROW_COUNT = 3;

/** The user's shifts that have not begun. A team that plans no shifts sees nothing here. */
export function NextShifts(): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow().toISOString();
  const nextShifts = useUpcomingShifts()?.filter(({ shift }) => shift.scheduledStart > now);
  if (!nextShifts?.length) {
    return null;
  }
  return (
    <Section
      title="Next shifts"
      action={{ label: 'All shifts', onPress: () => navigation.navigate('MyShifts') }}
    >
      <ListGroup>
        {nextShifts.slice(0, MAX_ROW_COUNT).map(nextShift => (
          <UpcomingShiftRow key={nextShift.shift.id} {...nextShift} />
        ))}
      </ListGroup>
    </Section>
  );
}
