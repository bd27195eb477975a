import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { describeOnAndroid, pressBackButton } from '../../../test/android';
import { pressText } from '../../../test/press';
import { renderComponent } from '../../../test/renderComponent';
import { FormSheet, OptionSheet, Sheet, Text, TextField, ThemeProvider } from '..';

function RenameSheet() {
  const [isVisible, setIsVisible] = useState(true);
  const [name, setName] = useState('');
  return (
    <FormSheet title="Rename" isVisible={isVisible} hasUnsavedInput={name !== ''} onClose={() => setIsVisible(false)}>
      <TextField label="Name" value={name} onChangeText={setName} />
    </FormSheet>
  );
}

describe('a sheet', () => {
  it('closes on a backdrop press', async () => {
    await renderComponent(<RenameSheet />);

    fireEvent.press(await screen.findByLabelText('Dismiss'));

    expect(screen.queryByText('Rename')).toBeNull();
  });

  it('keeps typed text when the user declines to discard it', async () => {
    await renderComponent(<RenameSheet />);
    fireEvent.changeText(await screen.findByLabelText('Name'), 'recipes');

    fireEvent.press(screen.getByLabelText('Dismiss'));
    await pressText('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('recipes');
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
