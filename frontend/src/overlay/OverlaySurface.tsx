import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ErrorBoundary from '../components/ErrorBoundary';
import { useObservable } from '../components/useObservable';
import type { Surface } from '../logic/watching/device';
import CardStage from './CardStage';
import CowBubble from './CowBubble';
import type { Rig } from './rig';
import SwipeArea from './SwipeArea';
import SwipeCatcher from './SwipeCatcher';

type Props = { rig: Rig; surface: Surface };

const CONTENT = { stage: CardStage, catcher: SwipeCatcher, cow: CowBubble };

/** The root of one overlay window, on the phone, in the tutorial and in the browser. */
export default function OverlaySurface({ rig, surface }: Props): ReactElement | null {
  const view = useObservable(rig.overlay.view);
  if (!view.cow && !view.current && !view.departing) return null;
  const Content = CONTENT[surface];
  return (
    <ErrorBoundary
      fallback={() => null}
      onError={(error) => rig.overlay.send({ type: 'overlayLost', error })}
    >
      <GestureHandlerRootView style={styles.root}>
        <SwipeArea rig={rig} surface={surface}>
          <Content rig={rig} view={view} />
        </SwipeArea>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
