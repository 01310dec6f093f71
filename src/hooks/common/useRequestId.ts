import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

interface RequestIds {
  /** Returns the same id for as long as `content` is equal, so that only a true repeat is ignored by the server. */
  getRequestId: (content: object) => string;
  resetRequestId: () => void;
}

export function useRequestId(): RequestIds {
  const lastRequestRef = useRef<{ json: string; id: string } | null>(null);
  return {
    getRequestId(content) {
      const json = JSON.stringify(content);
      if (lastRequestRef.current?.json !== json) lastRequestRef.current = { json, id: randomUUID() };
      return lastRequestRef.current.id;
    },
    resetRequestId() {
      lastRequestRef.current = null;
    },
  };
}
