import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../hooks';
import { Button, type ButtonProps } from './button';
import { Directed } from './direction';
import { useIsTablet } from './frame';
import { Pinned } from './pinned';
import { Text } from './text';
import { makeStyles, size, space } from './theme';

export interface DialogProps {
  open: boolean;
  title: string;
  text?: string;
  /** The main button. The dialog stays open until its owner closes it. */
  confirm?: ButtonProps;
  /** "Cancel" beside a main button, and "Close" without one, unless given. */
  closeLabel?: string;
  onClose(): void;
  children?: ReactNode;
}

/** A slip laid over the page: at the foot of a phone, in the middle of a tablet. */
export function Dialog({
  open,
  title,
  text,
  confirm,
  closeLabel,
  onClose,
  children,
}: DialogProps): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const tablet = useIsTablet();
  if (!open) return null;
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
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            <Text variant="heading" level={2}>
              {title}
            </Text>
            {text ? <Text>{text}</Text> : null}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Pinned>
              {confirm && <Button {...confirm} />}
              <Button
                variant={confirm ? 'text' : 'outline'}
                label={closeLabel ?? t(confirm ? 'common.cancel' : 'common.close')}
                onPress={onClose}
              />
            </Pinned>
          </View>
        </Directed>
      </KeyboardAvoidingView>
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
  actions: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
