import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type } from '../ui';

/** The width of a bold serif digit, as a share of its size, with a little to spare. */
const DIGIT_EM = 0.62;

/** A screen's one large figure. A long amount is set smaller, because one broken over two lines is misread. */
export function LeadFigure({ figure }: { figure: string }): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const fontSize = Math.min(type.lead.fontSize, Math.floor(width / (DIGIT_EM * figure.length)));
  return (
    // A screen that lies under another is laid out with no width.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <Text variant="lead" center allowFontScaling={false} style={{ fontSize }}>
        {figure}
      </Text>
    </View>
  );
}
