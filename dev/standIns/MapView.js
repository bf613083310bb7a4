import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

/** A fixed drawing of streets. The preview loads no map tiles. */
export function MapView() {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 168 120"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={168} height={120} fill="#E9ECE6" />
      <Rect x={104} y={8} width={58} height={44} rx={6} fill="#C9E7C0" />
      <Path d="M0 92Q40 74 84 96T168 88V120H0Z" fill="#B9DDF5" />
      <Path
        d="M0 40L168 64M50 0L36 120M98 0L110 120M0 12L100 20"
        stroke="#FFFFFF"
        strokeWidth={6}
      />
    </Svg>
  );
}
