import type { Unsubscribe } from '@/lib/capabilities';

export type Emitter<Event> = {
  emit: (event: Event) => void;
  addListener: (listener: (event: Event) => void) => Unsubscribe;
};

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
