import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SheetHost, useHideScreenFromReader } from '../SheetHost';

function OpenSheet() {
  useHideScreenFromReader();
  return null;
}

function ScreenWithSheets({ sheetCount }) {
  return (
    <SheetHost>
      <Text>Today</Text>
      {sheetCount >= 1 && <OpenSheet />}
      {sheetCount >= 2 && <OpenSheet />}
    </SheetHost>
  );
}

it('hides the screen from screen readers while one of two sheets is still open', () => {
  render(<ScreenWithSheets sheetCount={2} />);

  screen.rerender(<ScreenWithSheets sheetCount={1} />);

  expect(screen.queryByText('Today')).toBeNull();
});

it('exposes the screen again when the last sheet closes', () => {
  render(<ScreenWithSheets sheetCount={1} />);

  screen.rerender(<ScreenWithSheets sheetCount={0} />);

  expect(screen.getByText('Today')).toBeOnTheScreen();
});
