import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderComponent } from '../../../test/renderComponent';
import { ActionSheet } from '../sheets/ActionSheet';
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

function OptionsButton() {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label="Options" onPress={() => setIsVisible(true)} />
      <ActionSheet isVisible={isVisible} title="Choose" actions={[]} onClose={jest.fn()} />
    </>
  );
}

it('dismisses a toast when a sheet opens', async () => {
  await renderComponent(
    <>
      <DeleteButton onUndo={jest.fn()} />
      <OptionsButton />
    </>,
  );
  fireEvent.press(screen.getByText('Delete'));
  expect(screen.getByText('Deleted')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Options'));

  expect(screen.queryByText('Deleted')).toBeNull();
});

it('runs the action of a toast once on a press', async () => {
  const onUndo = jest.fn();
  await renderComponent(<DeleteButton onUndo={onUndo} />);
  fireEvent.press(screen.getByText('Delete'));

  fireEvent.press(screen.getByText('Undo'));

  expect(onUndo).toHaveBeenCalledTimes(1);
});

it('dismisses a toast when its action is pressed', async () => {
  await renderComponent(<DeleteButton onUndo={jest.fn()} />);
  fireEvent.press(screen.getByText('Delete'));

  fireEvent.press(screen.getByText('Undo'));

  expect(screen.queryByText('Deleted')).toBeNull();
});
