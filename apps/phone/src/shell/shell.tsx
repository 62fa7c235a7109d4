import { LocaleProvider, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceState, useIsShared } from '../hooks';
import { useNotifications } from '../notifications/use-notifications';
import { PoolsScreen, useListIsAside } from '../screens/pools/pools-screen';
import { CoverTopContext, Frame, makeStyles, size, useDirection } from '../ui';
import { BeforeUnlock, maySeePools } from './before-unlock';
import { EmptyFarmerBar, FarmerBar } from './farmer-bar';
import { useOwnsRoutes, useRoutesFollowFarmer } from './use-routes-owner';

function WhenUnlocked({ children }: { children: ReactNode }): ReactNode {
  const ownsRoutes = useOwnsRoutes(useDeviceState(({ currentFarmerId }) => currentFarmerId));
  return useDeviceState(maySeePools) && ownsRoutes ? children : null;
}

const emptyWhileLocked = ({ children }: { children: ReactNode }): ReactElement => (
  <WhenUnlocked>{children}</WhenUnlocked>
);

/**
 * The lock and onboarding are not routes, so no address can lead past them. While they show, the stack
 * keeps its routes and takes new links, but every one of its screens is empty.
 */
export function Shell(): ReactElement {
  const styles = useStyles();
  const direction = useDirection();
  const showsPools = useDeviceState(maySeePools);
  const unlocked = useDeviceState(({ phase }) => phase === 'unlocked');
  const showsFarmer = useIsShared() && unlocked;
  useNotifications();
  useRoutesFollowFarmer();
  return (
    <Frame>
      <StatusBar style="light" />
      <View style={styles.panes}>
        <CoverTopContext value={showsFarmer && <EmptyFarmerBar />}>
          {showsPools && <Sidebar />}
        </CoverTopContext>
        <CoverTopContext value={showsFarmer && <FarmerBar />}>
          {/* Without `collapsable`, Android drops this view on unlocking and moves the whole stack to its parent. */}
          <View collapsable={false} aria-hidden={!showsPools} style={styles.detail}>
            <LocaleProvider direction={direction}>
              <Stack
                screenLayout={emptyWhileLocked}
                screenOptions={{ headerShown: false, contentStyle: styles.page }}
              />
            </LocaleProvider>
          </View>
          {!showsPools && (
            <View style={StyleSheet.absoluteFill}>
              <BeforeUnlock />
            </View>
          )}
        </CoverTopContext>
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
