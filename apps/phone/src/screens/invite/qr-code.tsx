import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { makeStyles, PALETTES, size } from '../../ui';

const SIDE = 208;

/** Dark on white in dark mode too, since many cameras cannot read an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { modules, path } = useMemo(() => {
    const { size: modules, data } = encode(text, { ecc: 'M', border: 4 });
    const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
    return { modules, path: squares.join('') };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label} style={useStyles().paper}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${modules} ${modules}`}>
        <Path d={path} fill={PALETTES.light.ink} />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  paper: {
    alignSelf: 'center',
    backgroundColor: PALETTES.light.slip,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: size.corner,
  },
}));
