import { screen } from '@testing-library/react-native';
import { changeAppState } from '../../../test/appState';
import { advanceDeviceClock } from '../../../test/deviceClock';
import { renderComponent } from '../../../test/renderComponent';
import { Text } from '../primitives/Text';
import { useFormatter } from './FormatterProvider';

const DAY_MS = 86_400_000;

function DayHeading({ time }: { time: number }) {
  return <Text>{useFormatter().formatRelativeDay(time)}</Text>;
}

it('turns "Today" into "Yesterday" when the app returns on the next day', async () => {
  await renderComponent(<DayHeading time={Date.now()} />);
  expect(screen.getByText('Today')).toBeOnTheScreen();

  advanceDeviceClock(DAY_MS);
  await changeAppState('active');

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});
