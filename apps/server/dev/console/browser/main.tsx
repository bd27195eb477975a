import { render } from 'preact';
import { Console } from './Console.tsx';
import { fetchState } from './consoleApi.ts';

render(<Console initialState={await fetchState()} />, document.body);
