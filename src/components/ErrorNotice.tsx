import { useEffect, type ReactElement } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { Notice } from './Notice';

/** Shows and announces why an action failed. It renders nothing while `error` is null. */
export function ErrorNotice({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  const { haptics } = useServices();
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : null;

  useEffect(() => {
    if (message) {
      haptics.triggerFeedback('error');
    }
  }, [haptics, message]);

  return message ? <Notice tone="danger" message={message} /> : null;
}
