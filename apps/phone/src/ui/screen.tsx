import { router } from 'expo-router';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackKey } from '../hooks';
import { Cover, type CoverProps } from './cover';
import { useIsKeyboardOpen, useIsShort } from './frame';
import { Pinned } from './pinned';
import { ScrollingPage } from './scrolling-page';
import { SpokenGroup } from './spoken';
import { makeStyles, size, space } from './theme';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface ScreenProps extends Pick<CoverProps, 'title' | 'subtitle' | 'tool'> {
  /** Goes back a screen unless given. Null leaves the arrow out. */
  onBack?: (() => void) | null;
  /** Sits in the cover band, under the title. */
  cover?: ReactNode;
  /** Stays under the cover while the page scrolls. */
  banner?: ReactNode;
  /** Pinned above the home bar and the keyboard. */
  action?: ReactNode;
  /** With false the children fill the page with no margins: for a `List` or the camera. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  /** Marks the list that stands beside the main screen on a tablet. */
  aside?: boolean;
  children?: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const {
    onBack = goBack,
    cover,
    banner,
    action,
    scroll = true,
    scrollRef,
    aside,
    children,
    ...head
  } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const typing = useIsKeyboardOpen();
  // Between the keyboard and the cover there would be no room for the field.
  const cramped = useIsShort() && typing;
  useBackKey(props.onBack);
  return (
    <SpokenGroup>
      <KeyboardAvoidingView
        role={aside ? 'navigation' : 'main'}
        behavior="padding"
        // The keyboard covers the home bar, so no padding is needed for that while it is open.
        keyboardVerticalOffset={-bottom}
        style={styles.screen}
      >
        {cramped ? (
          <View style={[styles.statusBar, { height: top }]} />
        ) : (
          <Pinned>
            <Cover {...head} onBack={onBack} level={aside ? 2 : 1}>
              {cover}
            </Cover>
            {banner}
          </Pinned>
        )}
        {scroll ? (
          <ScrollingPage scrollRef={scrollRef} style={[styles.column, styles.page]}>
            {children}
          </ScrollingPage>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        <View style={[Boolean(action) && styles.bar, { paddingBottom: bottom }]}>
          {action ? (
            <View style={[styles.column, styles.actions]}>
              <Pinned>{action}</Pinned>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </SpokenGroup>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: colors.cover },
  column: { width: '100%', maxWidth: size.page, alignSelf: 'center' },
  page: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingBottom: space.xl },
  fill: { flex: 1 },
  bar: { backgroundColor: colors.slip, borderTopWidth: 1, borderColor: colors.rule },
  actions: {
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.row + 2 * space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
