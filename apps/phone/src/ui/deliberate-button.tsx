import { Fragment, useState, type ReactElement } from 'react';
import { useTexts } from '../hooks';
import { ActionButton, type ActionButtonProps } from './action-button';
import { Directed } from './direction';
import { Icon } from './icon';
import { Column } from './layout';
import { Pressable } from './pressable';
import { Text } from './text';
import { disc, makeStyles, sideBySide, size, space } from './theme';

const STEPS = [1, 2, 3];

/**
 * A red button for what destroys data. It works only after 1, 2 and 3 are tapped in order, which a slip of the
 * thumb cannot do. That takes no reading, dragging or timing, so it suits screen readers and keyboards too.
 */
export function DeliberateButton(button: Omit<ActionButtonProps, 'tone' | 'disabled'>): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  const [stepsDone, setStepsDone] = useState(0);
  return (
    <Column gap="sm">
      <Text variant="strong" center>
        {t('common.tapInOrder')}
      </Text>
      <Directed dir="ltr" style={styles.steps}>
        {STEPS.map((step) => {
          const done = step <= stepsDone;
          const next = step === stepsDone + 1;
          return (
            <Fragment key={step}>
              {step > 1 && <Icon name="next" size={18} color="inkSoft" />}
              <Pressable
                role="checkbox"
                label={String(step)}
                aria-checked={done}
                onPress={() => setStepsDone(next ? step : 0)}
                style={[styles.step, next && styles.next, done && styles.done]}
                pressedStyle={styles.pressed}
              >
                {done ? (
                  <Icon name="check" color="onAction" />
                ) : (
                  <Text
                    variant="heading"
                    color={next ? 'danger' : 'inkSoft'}
                    maxFontSizeMultiplier={1.4}
                    spoken={null}
                  >
                    {step}
                  </Text>
                )}
              </Pressable>
            </Fragment>
          );
        })}
      </Directed>
      <ActionButton {...button} variant="solid" tone="danger" disabled={stepsDone < STEPS.length} />
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  steps: { ...sideBySide(space.md), justifyContent: 'center', marginBottom: space.xs },
  step: { ...disc(size.row), backgroundColor: colors.slip, borderWidth: 1, borderColor: colors.inkSoft },
  next: { borderWidth: 3, borderColor: colors.danger, backgroundColor: colors.dangerGround },
  done: { borderColor: colors.danger, backgroundColor: colors.danger },
  pressed: { opacity: 0.7 },
}));
