import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from '../components/ErrorBoundary';
import { colors } from '../components/theme';
import { ServicesContext } from '../components/useServices';
import type { Services } from '../logic/services';
import Navigator from './Navigator';
import Trouble, { type Failure } from './Trouble';

type Props = { services?: Services; failure?: Failure };

export default function App({ services, failure }: Props): ReactElement {
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {failure && <Trouble {...failure} />}
        {services && (
          <ErrorBoundary fallback={(error, retry) => <Trouble error={error} retry={retry} />}>
            <ServicesContext value={services}>
              <Navigator />
            </ServicesContext>
          </ErrorBoundary>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.ground },
});
