/** Adds a listener and returns its removal. */
export type Subscribe<Event> = (listener: (event: Event) => void) => () => void;

export type Emitter<Event> = { subscribe: Subscribe<Event>; emit: (event: Event) => void };

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
}
