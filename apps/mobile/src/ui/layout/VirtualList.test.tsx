import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { VirtualList } from './VirtualList';

jest.useFakeTimers();

function buildList(rows) {
  return <VirtualList data={rows} keyExtractor={(row) => row} renderItem={({ item }) => <Text>{item}</Text>} />;
}

it.each(['first', 'second'])('accepts a late layout event after the list shrinks to its %s row', (remainingRow) => {
  render(buildList(['first', 'second']));
  const { onLayout } = screen.UNSAFE_getAllByType(View).find((view) => view.props.index === 1).props;

  screen.rerender(buildList([remainingRow]));

  expect(() => act(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 100, height: 100 } } }))).not.toThrow();
});
