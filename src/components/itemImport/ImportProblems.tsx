import type { ReactElement } from 'react';
import { AlertCircle } from 'react-native-feather/icons/AlertCircle';
import type { RowProblem } from '../../domain/itemImport/items';
import { formatCount } from '../../utils/text';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface ImportProblemsProps {
  problems: RowProblem[];
}

const MAX_SHOWN_PROBLEM_COUNT = 10;

export function ImportProblems({ problems }: ImportProblemsProps): ReactElement {
  const hiddenCount = problems.length - MAX_SHOWN_PROBLEM_COUNT;
  return (
    <Column gap="sm">
      {problems.slice(0, MAX_SHOWN_PROBLEM_COUNT).map(({ rowNumber, message }) => (
        <Banner
          key={`${rowNumber} ${message}`}
          tone="warning"
          icon={AlertCircle}
          title={`Row ${rowNumber}:`}
          message={message}
        />
      ))}
      <Typography color="textMuted">
        {hiddenCount > 0 &&
          `There ${hiddenCount === 1 ? 'is' : 'are'} ${formatCount(hiddenCount, 'more problem')}. `}
        Correct these rows and import again, or change how the columns are read.
      </Typography>
    </Column>
  );
}
