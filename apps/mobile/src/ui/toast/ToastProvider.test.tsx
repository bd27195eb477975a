import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderApp';
import { Button, useToast } from '..';

function DeleteButton({ onUndo }: { onUndo: () => void }) {
  const showToast = useToast();
  return (
    <Button
      label="Delete"
      onPress={() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress: onUndo } })}
    />
  );
}

it('dismisses a toast when its action runs', async () => {
  const onUndo = jest.fn();
  await renderComponent(<DeleteButton onUndo={onUndo} />);
  fireEvent.press(screen.getByText('Delete'));

  fireEvent.press(screen.getByText('Undo'));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});
