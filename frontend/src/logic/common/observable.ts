import { createEmitter, type Subscribe } from './emitter';

/** A value that lives outside React and that views can follow. */
export type Observable<Value> = { get: () => Value; subscribe: Subscribe<Value> };

export type Writable<Value> = Observable<Value> & { set: (value: Value) => void };

export function createObservable<Value>(initial: Value): Writable<Value> {
  const changes = createEmitter<Value>();
  let current = initial;
  return {
    get: () => current,
    subscribe: changes.subscribe,
    set: (value) => {
      if (Object.is(value, current)) return;
      current = value;
      changes.emit(value);
    },
  };
}
