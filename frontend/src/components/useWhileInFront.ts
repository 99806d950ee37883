import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Observable } from '../logic/common/observable';

/** Follows a value that changes while the user is in other apps, without drawing for nobody. */
export function useWhileInFront<Value>(observable: Observable<Value>): Value {
  const [value, setValue] = useState(observable.get);
  useEffect(() => {
    const catchUp = (): void => {
      if (AppState.currentState !== 'background') setValue(observable.get());
    };
    const returning = AppState.addEventListener('change', catchUp);
    const unsubscribe = observable.subscribe(catchUp);
    catchUp();
    return () => {
      returning.remove();
      unsubscribe();
    };
  }, [observable]);
  return value;
}
