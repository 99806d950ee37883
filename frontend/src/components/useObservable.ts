import { useSyncExternalStore } from 'react';
import type { Observable } from '../logic/common/observable';

export const useObservable = <Value>(observable: Observable<Value>): Value =>
  useSyncExternalStore(observable.subscribe, observable.get);
