import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { TagBadges } from './TagBadges';

it('counts the tags that do not fit', async () => {
  const tags = ['food', 'lisbon', 'receipt'].map((name) => ({ name, source: 'user' }));

  await renderComponent(<TagBadges tags={tags} width={100} />);

  expect(screen.getByText('+2')).toBeOnTheScreen();
});
