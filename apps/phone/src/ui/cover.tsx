import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useHasVoice, useTexts } from '../hooks';
import { IconButton, type IconButtonProps } from './button';
import { widthEm } from './fit';
import { useLineWidth } from './frame';
import { ReadAloud } from './read-aloud';
import { rosette } from './shapes';
import { Text } from './text';
import { makeStyles, sideBySide, size, space, type, useColors } from './theme';

const WATERMARK = rosette(100, 16, 16, 5) + rosette(62, 16, 10, 5);

/** What stands above the title in every cover. */
export const CoverTopContext = createContext<ReactNode>(null);

export interface CoverProps {
  title: string;
  subtitle?: string;
  onBack?: (() => void) | null;
  /** A button after the title. */
  tool?: IconButtonProps | false;
  /** Sits in the band, under the title. */
  children?: ReactNode;
  level?: 1 | 2;
}

/** The green header band of every screen. */
export function Cover({ title, subtitle, onBack, tool, children, level = 1 }: CoverProps): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const above = use(CoverTopContext);
  const buttons = [onBack, tool, useHasVoice()].filter(Boolean).length;
  const oneLineSize = (useLineWidth() - buttons * (size.target - space.xs)) / widthEm(title);
  const variant = oneLineSize >= type.title.fontSize ? 'title' : 'heading';
  return (
    <View style={[styles.band, { paddingTop: top }]}>
      <View aria-hidden style={styles.watermark}>
        <Svg width={240} height={240} viewBox="-120 -120 240 240">
          <Path d={WATERMARK} fill="none" stroke={colors.gilt} strokeWidth={0.6} strokeOpacity={0.2} />
        </Svg>
      </View>
      {above}
      <View style={[styles.bar, Boolean(above) && styles.lowBar]}>
        {onBack && <IconButton icon="back" label={t('common.back')} onPress={onBack} onCover />}
        <View style={[styles.titles, !onBack && styles.indented]}>
          <Text
            variant={variant}
            color="onCover"
            level={level}
            numberOfLines={2}
            // Large text enlarges the title only as far as fits on one line.
            maxFontSizeMultiplier={oneLineSize / type[variant].fontSize}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="note" color="onCoverSoft" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {tool && <IconButton {...tool} onCover />}
        <ReadAloud key={title} onCover />
      </View>
      {children ? <View style={styles.more}>{children}</View> : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  band: { backgroundColor: colors.cover, borderBottomWidth: 3, borderColor: colors.gilt, overflow: 'hidden' },
  watermark: { position: 'absolute', top: -110, end: -80, pointerEvents: 'none' },
  bar: { ...sideBySide(), minHeight: 76, padding: space.xs },
  lowBar: { minHeight: size.row, paddingVertical: 0 },
  titles: { flex: 1, padding: space.xs },
  indented: { paddingStart: space.md },
  more: { paddingHorizontal: space.lg, paddingBottom: space.md },
}));
