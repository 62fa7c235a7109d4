import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '../hooks';
import { ActionButton, type ActionButtonProps } from './action-button';
import { Button } from './button';
import { DeliberateButton } from './deliberate-button';
import { Directed } from './direction';
import { useIsTablet } from './frame';
import { Pinned, PinnedContext } from './pinned';
import { ReadAloud } from './read-aloud';
import { SpokenGroup } from './spoken';
import { TapGuard } from './tap-guard';
import { Text } from './text';
import { makeStyles, size, space } from './theme';

export interface DialogProps {
  title: string;
  text?: string;
  /** The main button. The dialog stays open until its owner closes it. */
  confirm?: ActionButtonProps;
  /** Makes the main button a `DeliberateButton`. */
  deliberate?: boolean;
  /** "Cancel" beside a main button, and "Close" without one, unless given. */
  closeLabel?: string;
  onClose(): void;
  children?: ReactNode;
}

/** Opens over the page: at the bottom on a phone, in the middle on a tablet. */
export function Dialog({
  title,
  text,
  confirm,
  deliberate,
  closeLabel,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const tablet = useIsTablet();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.scrim, tablet && styles.centred, { paddingTop: top + space.xl }]}
      >
        <Directed style={[styles.slip, !tablet && { paddingBottom: bottom }]} onAccessibilityEscape={onClose}>
          <SpokenGroup>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              {/* The button that opened the dialog may be pinned, but this part scrolls. */}
              <PinnedContext value={false}>
                <View style={styles.head}>
                  <Text variant="heading" level={2} style={styles.title}>
                    {title}
                  </Text>
                  <View style={styles.speaker}>
                    <ReadAloud key={title} />
                  </View>
                </View>
                {text ? <Text>{text}</Text> : null}
                {children}
              </PinnedContext>
            </ScrollView>
            <View style={styles.actions}>
              <Pinned>
                {confirm && (deliberate ? <DeliberateButton {...confirm} /> : <ActionButton {...confirm} />)}
                <Button
                  variant={confirm ? 'text' : 'outline'}
                  label={closeLabel ?? t(confirm ? 'common.cancel' : 'common.close')}
                  onPress={onClose}
                />
              </Pinned>
            </View>
          </SpokenGroup>
        </Directed>
      </KeyboardAvoidingView>
      <TapGuard />
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  slip: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 0.8 * size.page,
    backgroundColor: colors.slip,
    borderTopWidth: 3,
    borderColor: colors.gilt,
  },
  scroll: { flexGrow: 0, outlineStyle: 'solid', outlineWidth: 0 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xl },
  head: { flexDirection: 'row', gap: space.sm },
  title: { flex: 1 },
  speaker: { marginVertical: -10, marginEnd: -space.md },
  actions: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
