import Svg, { G, Path } from 'react-native-svg';

import { colors, tones } from '../../styles/theme';

/** Draws `paths` ({outline, detail, accent}, in a 160 x 120 box) in front of a faint fanlight. */
export default function LineDrawing({ paths, width, tone = 'success' }) {
  const { color } = tones[tone];

  return (
    <Svg aria-hidden width={width} height={width * 0.75} viewBox="0 0 160 120">
      <Path d="M6 104V84a74 74 0 0 1 148 0v20z" fill={color} fillOpacity={0.06} />
      <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
        <Path d={paths.outline} fill={colors.surfaceRaised} stroke={colors.inputBorder} />
        <Path d={`${paths.detail}M2 104h156`} stroke={colors.inputBorder} />
        <Path d={paths.accent} fill={colors.surfaceRaised} />
        <Path d={paths.accent} fill={color} fillOpacity={0.16} stroke={color} />
      </G>
    </Svg>
  );
}
