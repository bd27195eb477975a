import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { ApiError, OfflineError } from '../../data/api/errors';
import { ErrorState, PermissionDeniedState } from '..';

it.each([
  [new OfflineError('timeout'), /This needs a connection/],
  [new ApiError('file_too_large', 'sizeBytes exceeds the limit'), 'File too large (max 25 MB).'],
  [new TypeError('x is undefined'), /Something went wrong/],
])('shows the user-facing message for %s', async (error, expected) => {
  await renderComponent(<ErrorState error={error} onRetry={jest.fn()} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('opens the system settings after a denied permission', async () => {
  const device = await renderComponent(<PermissionDeniedState permission="photos" />);

  fireEvent.press(screen.getByText('Open Settings'));

  expect(device.permissions.openSettings).toHaveBeenCalled();
});
