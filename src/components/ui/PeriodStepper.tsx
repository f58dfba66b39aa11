import type { ReactElement } from 'react';
import { ChevronLeft } from 'react-native-feather/icons/ChevronLeft';
import { ChevronRight } from 'react-native-feather/icons/ChevronRight';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface PeriodStepperProps {
  unit: 'week' | 'month';
  title: string;
  subtitle?: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep: (direction: -1 | 1) => void;
}

const MAX_FONT_SCALE = 1.3;

export function PeriodStepper({
  unit,
  title,
  subtitle,
  hasPrevious = true,
  hasNext = true,
  onStep,
}: PeriodStepperProps): ReactElement {
  return (
    <Row gap="none">
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        color="primary"
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Column grow gap="none">
        <Typography
          variant="rowTitle"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          aria-live="polite"
        >
          {title}
        </Typography>
        {subtitle ? (
          <Typography
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={1}
          >
            {subtitle}
          </Typography>
        ) : null}
      </Column>
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        color="primary"
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
