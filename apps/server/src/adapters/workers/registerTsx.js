// `--import tsx` does not load TypeScript in the worker threads of Node 20.
import { register } from 'tsx/esm/api';

register();
