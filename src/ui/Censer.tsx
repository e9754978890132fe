import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from './useTheme';

/** The incense burner, in gold for a `primary` background. */
export function Censer({ size }: { size: number }): ReactNode {
  const { primary, secondary } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 104 104">
        <Circle cx={52} cy={54} r={47} fill={secondary} fillOpacity={0.1} />
        <G fill="none" stroke={secondary} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M52 29c-7-6 6-10 0-16s2-8 3-9M41 33c-7-4 2-9-4-14M63 33c7-4-2-9 4-14"
            strokeWidth={1.5}
            opacity={0.75}
          />
          <Path d="M52 34v26M43 38l3 22M61 38l-3 22" strokeWidth={2} />
          <Path
            d="M27 60h50v4h-4c5 12-3 24-21 24S26 76 31 64h-4z"
            fill={secondary}
            strokeWidth={1.5}
          />
          <Path
            d="M30 68c-11-1-13-10-8-14M74 68c11-1 13-10 8-14M39 86l-4 9M65 86l4 9M52 88v6"
            strokeWidth={3.5}
          />
          <Circle cx={52} cy={75} r={7} stroke={primary} strokeWidth={1.6} />
          <Path d="M49.5 72.5h5v5h-5z" stroke={primary} strokeWidth={1.4} />
        </G>
      </Svg>
    </View>
  );
}
