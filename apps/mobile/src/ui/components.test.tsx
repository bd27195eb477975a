import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { describeOnAndroid, pressBackButton } from '../../test/android';
import { renderComponent } from '../../test/renderApp';
import { ApiError, OfflineError } from '../data/api/errors';
import {
  Button,
  ErrorState,
  FormSheet,
  HighlightedText,
  OptionSheet,
  PermissionDeniedState,
  Sheet,
  Text,
  TextField,
  ThemeProvider,
  useToast,
} from '.';

function RenameSheet() {
  const [isVisible, setIsVisible] = useState(true);
  const [name, setName] = useState('');
  return (
    <FormSheet title="Rename" isVisible={isVisible} hasUnsavedInput={name !== ''} onClose={() => setIsVisible(false)}>
      <TextField label="Name" value={name} onChangeText={(text) => setName(text.replace('#', ''))} />
    </FormSheet>
  );
}

function DeleteButton({ onUndo }: { onUndo: () => void }) {
  const showToast = useToast();
  return (
    <Button
      label="Delete"
      onPress={() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress: onUndo } })}
    />
  );
}

describe('sheets', () => {
  it('closes on a backdrop press', async () => {
    await renderComponent(<RenameSheet />);

    fireEvent.press(await screen.findByLabelText('Dismiss'));

    expect(screen.queryByText('Rename')).toBeNull();
  });

  it('keeps typed text when the user declines to discard it', async () => {
    await renderComponent(<RenameSheet />);
    fireEvent.changeText(await screen.findByLabelText('Name'), 'recipes');

    fireEvent.press(screen.getByLabelText('Dismiss'));
    fireEvent.press(await screen.findByText('Keep editing'));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('recipes');
  });

  it('reverts an edit that the owner of a field refuses', async () => {
    await renderComponent(<RenameSheet />);

    fireEvent.changeText(await screen.findByLabelText('Name'), '#');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('reports the chosen option', async () => {
    const onChange = jest.fn();
    const options = [
      { value: 'list', label: 'List' },
      { value: 'grid', label: 'Grid' },
    ];
    await renderComponent(
      <OptionSheet isVisible title="Layout" options={options} value="list" onChange={onChange} onClose={jest.fn()} />,
    );

    fireEvent.press(await screen.findByRole('radio', { name: 'Grid', checked: false }));

    expect(onChange).toHaveBeenCalledWith('grid');
  });

  it('uses the theme of the subtree that opened it', async () => {
    await renderComponent(
      <ThemeProvider name="sepia">
        <Sheet isVisible title="Text size" onClose={jest.fn()}>
          <Text>Larger</Text>
        </Sheet>
      </ThemeProvider>,
    );

    expect(await screen.findByText('Larger')).toHaveStyle({ color: '#352B1E' });
  });
});

describeOnAndroid('the Android back button', () => {
  it('closes a sheet', async () => {
    await renderComponent(<RenameSheet />);
    await screen.findByText('Rename');

    pressBackButton();

    expect(screen.queryByText('Rename')).toBeNull();
  });

  it('closes only the upper of two sheets', async () => {
    await renderComponent(<RenameSheet />);
    fireEvent.changeText(await screen.findByLabelText('Name'), 'recipes');
    pressBackButton();
    await screen.findByText('Discard what you typed?');

    pressBackButton();

    expect(screen.queryByText('Discard what you typed?')).toBeNull();
    expect(screen.getByText('Rename')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it.each([
    [new OfflineError('timeout'), /This needs a connection/],
    [new ApiError('file_too_large', 'sizeBytes exceeds the limit'), 'File too large (max 25 MB).'],
    [new TypeError('x is undefined'), /Something went wrong/],
  ])('explains %s', async (error, expected) => {
    await renderComponent(<ErrorState error={error} onRetry={jest.fn()} />);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('opens the system settings after a denied permission', async () => {
    const device = await renderComponent(<PermissionDeniedState permission="photos" />);

    fireEvent.press(screen.getByText('Open Settings'));

    expect(device.permissions.openSettings).toHaveBeenCalled();
  });
});

it('ignores a press on a loading button', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('dismisses a toast when its action runs', async () => {
  const onUndo = jest.fn();
  await renderComponent(<DeleteButton onUndo={onUndo} />);
  fireEvent.press(screen.getByText('Delete'));

  fireEvent.press(screen.getByText('Undo'));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

it('shows each character once when highlighted ranges overlap', async () => {
  const ranges = [
    { start: 10, end: 12 },
    { start: 8, end: 14 },
  ];

  await renderComponent(<HighlightedText text="Morning coffee spot" ranges={ranges} />);

  expect(screen.getByText('Morning coffee spot')).toBeOnTheScreen();
  expect(screen.getByText('coffee')).toHaveStyle({ backgroundColor: '#FFE79A' });
});
