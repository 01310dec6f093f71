import { parseInviteToken } from '@rigwright/domain';
import { addEventListener, getInitialURL } from 'expo-linking';

/** Reports the token of the link that started the app and of each later one. Returns the unsubscribe function. */
export function subscribeToInviteLinks(listener: (token: string) => void): () => void {
  function handleUrl(url: string | null): void {
    const token = url?.includes('?') ? parseInviteToken(url) : null;
    if (token !== null) listener(token);
  }

  void getInitialURL().then(handleUrl);
  const subscription = addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}
