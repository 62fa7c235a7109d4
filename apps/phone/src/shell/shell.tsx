import { LocaleProvider, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceState, useHomeAfterWipe } from '../hooks';
import { useNotifications } from '../notifications/use-notifications';
import { PoolsScreen, useListIsAside } from '../screens/pools/pools-screen';
import { Frame, makeStyles, size, useDirection } from '../ui';
import { BeforeUnlock, isAdmitted } from './before-unlock';

function WhenAdmitted({ children }: { children: ReactNode }): ReactNode {
  return useDeviceState(isAdmitted) ? children : null;
}

const guarded = ({ children }: { children: ReactNode }): ReactElement => (
  <WhenAdmitted>{children}</WhenAdmitted>
);

/**
 * The lock and onboarding are not routes, so no address can lead past them. While they show, the stack
 * keeps its routes and takes new links, but every one of its screens is empty.
 */
export function Shell(): ReactElement {
  const styles = useStyles();
  const direction = useDirection();
  const admitted = useDeviceState(isAdmitted);
  useNotifications();
  useHomeAfterWipe();
  return (
    <Frame>
      <StatusBar style="light" />
      <View style={styles.panes}>
        {admitted && <Sidebar />}
        {/* Without `collapsable`, Android drops this view on unlocking and moves the whole stack to its parent. */}
        <View collapsable={false} aria-hidden={!admitted} style={styles.detail}>
          <LocaleProvider direction={direction}>
            <Stack screenLayout={guarded} screenOptions={{ headerShown: false, contentStyle: styles.page }} />
          </LocaleProvider>
        </View>
        {!admitted && (
          <View style={StyleSheet.absoluteFill}>
            <BeforeUnlock />
          </View>
        )}
      </View>
    </Frame>
  );
}

function Sidebar(): ReactElement | null {
  const styles = useStyles();
  if (!useListIsAside()) return null;
  return (
    <View style={styles.sidebar}>
      <PoolsScreen aside />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  sidebar: { width: size.sidebar, borderEndWidth: 1, borderColor: colors.gilt },
  detail: { flex: 1 },
  page: { backgroundColor: colors.page },
}));
