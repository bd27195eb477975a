import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { Button } from '..';

it('ignores a press on a loading button', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});
