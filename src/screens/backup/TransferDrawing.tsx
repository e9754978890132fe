import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../ui/useTheme';

/** A calendar page on its way between two phones, in gold for a `primary` background. */
export function TransferDrawing(): ReactNode {
  const { primary, secondary } = useTheme().colors;
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={232} height={96} viewBox="0 0 232 96">
        <Circle cx={116} cy={48} r={44} fill={secondary} fillOpacity={0.1} />
        <G fill="none" stroke={secondary} strokeLinecap="round" strokeLinejoin="round">
          <G strokeWidth={2}>
            <Rect x={6} y={16} width={38} height={64} rx={7} />
            <Path d="M20 23h10M16 40h18M16 48h18M16 56h11" />
            <Rect x={186} y={11} width={42} height={74} rx={8} />
            <Path d="M201 18h12M197 49l7 7 13-15M172 42l6 6-6 6" />
            <Path d="M53 48h32M147 48h26" strokeDasharray="1 7" />
          </G>
          <Path d="M96 26h40v36l-11 11H96z" fill={secondary} strokeWidth={3} />
          <Path d="M106 20v6M126 20v6" strokeWidth={3} />
          <G stroke={primary} strokeWidth={1.6}>
            <Path d="M96 35h40M136 62h-11v11M111.5 48.5h5v5h-5z" />
            <Circle cx={114} cy={51} r={8} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
