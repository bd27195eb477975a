import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { Reader } from './Reader';

const LINK = { type: 'link', title: 'Beaches', url: 'https://travel.example/beaches', thumbnailUrl: null };

async function renderReader({ articleText = '', archive = null }) {
  const content = { item: { ...LINK, articleText }, archive, initialPosition: 0 };
  const device = await renderComponent(<Reader content={content} onPositionChange={jest.fn()} />);
  await screen.findByRole('button', { name: 'Open original' });
  return device;
}

function renderMarkdown(markdown: string, imageUrls = {}) {
  return renderReader({ archive: { markdown, imageUrls } });
}

it('shows the text of a link without a saved copy verbatim', async () => {
  await renderReader({ articleText: '# 1 rule: 2 *3* 4 is [not](https://a.example) markdown' });

  expect(screen.getByText('# 1 rule: 2 *3* 4 is [not](https://a.example) markdown')).toBeOnTheScreen();
});

it('omits the "Saved copy" label for a link without an archive', async () => {
  await renderReader({ articleText: 'Stay on the train.' });

  expect(screen.queryByText('Saved copy')).not.toBeOnTheScreen();
});

it('opens a web link in the browser', async () => {
  const device = await renderMarkdown('See the [timetable](https://rail.example/times).');

  fireEvent.press(screen.getByRole('link', { name: 'timetable' }));

  expect(device.links.openUrl).toHaveBeenCalledWith('https://rail.example/times');
});

it.each(['tel:5550100', 'javascript:alert', 'savesearch://upgrade', '/relative'])(
  'shows a link to %s as text',
  async (url) => {
    await renderMarkdown(`[timetable](${url})`);

    expect(screen.getByText('timetable')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  },
);

it('loads only the images of the archive', async () => {
  await renderMarkdown('![Cove](image-1.jpg) ![Tracker](https://ads.example/pixel.jpg)', {
    'image-1.jpg': 'file:///cove',
  });

  expect(screen.getByLabelText('Cove')).toHaveProp('source', { uri: 'file:///cove' });
  expect(screen.queryByLabelText('Tracker')).not.toBeOnTheScreen();
});

it('enlarges the text with the slider', async () => {
  await renderReader({ articleText: 'Stay on the train.' });

  fireEvent.press(screen.getByRole('button', { name: 'Text size and theme' }));
  fireEvent(screen.getByLabelText('Text size'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(await screen.findByText('Stay on the train.')).toHaveStyle({ fontSize: 20 });
});

it('offers the original page if there is no text', async () => {
  await renderReader({});

  expect(screen.getByText('Nothing to read here')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open original' })).toBeOnTheScreen();
});
