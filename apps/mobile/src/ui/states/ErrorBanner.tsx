import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../display/Banner';
import { useErrorMessage } from './useErrorMessage';

/** Shows why an action failed, beside its button. It renders nothing without an `error`. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? <Banner tone="danger" icon={CircleAlert} message={getErrorMessage(error)} /> : null;
}
