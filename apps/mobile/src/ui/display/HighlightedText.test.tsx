import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { HighlightedText } from '..';

it('shows each character once when highlighted ranges overlap', async () => {
  const ranges = [
    { start: 10, end: 12 },
    { start: 8, end: 14 },
  ];

  await renderComponent(<HighlightedText text="Morning coffee spot" ranges={ranges} />);

  expect(screen.getByText('Morning coffee spot')).toBeOnTheScreen();
  expect(screen.getByText('coffee')).toHaveStyle({ backgroundColor: '#FFE79A' });
});
