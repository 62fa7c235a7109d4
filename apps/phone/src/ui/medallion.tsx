import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, type IconName } from './icon';
import { circlePath, rosette } from './shapes';
import { square, useColors } from './theme';

const BORDER = rosette(42, 6, 14, 4);

interface MedallionProps {
  icon: IconName;
  size?: number;
  tone?: 'action' | 'danger';
}

/** A large icon inside a round, patterned border. */
export function Medallion({ icon, size = 128, tone = 'action' }: MedallionProps): ReactElement {
  const colors = useColors();
  const fill = tone === 'danger' ? colors.dangerGround : colors.giltWash;
  return (
    <View aria-hidden style={[square(size), { alignSelf: 'center' }]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Path d={BORDER} fill="none" stroke={colors[tone]} strokeWidth={0.45} />
        <Path d={circlePath(0, 0, 33)} fill={fill} stroke={colors[tone]} strokeWidth={1.2} />
        <Path d={circlePath(0, 0, 30)} fill="none" stroke={colors[tone]} strokeWidth={0.45} />
      </Svg>
      <Icon name={icon} size={Math.round(size * 0.36)} color={tone} />
    </View>
  );
}
