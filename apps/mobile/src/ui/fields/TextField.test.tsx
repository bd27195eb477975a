import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { TextField } from '..';

it('reverts an edit when the value prop does not change', async () => {
  await renderComponent(<TextField label="Name" value="" onChangeText={jest.fn()} />);

  fireEvent.changeText(screen.getByLabelText('Name'), '#');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});
