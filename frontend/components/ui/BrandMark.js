import Svg, { Path } from 'react-native-svg';

import { colors } from '../../styles/theme';

/** The fanlight mark, `size` wide. The same geometry is in assets/images/mark.svg. */
export default function BrandMark({ size = 96 }) {
  return (
    <Svg aria-hidden width={size} height={size * 0.6} viewBox="0 0 120 72">
      <Path d="M10 56a50 50 0 0 1 100 0z" fill={colors.primary} fillOpacity={0.14} />
      <Path
        d="M10 56a50 50 0 0 1 100 0zM60 56 19.55 26.61M60 56 44.55 8.45M60 56 75.45 8.45M60 56l40.45-29.39M4 67h112"
        fill="none"
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M42 56a18 18 0 0 1 36 0z" fill={colors.primary} />
    </Svg>
  );
}
