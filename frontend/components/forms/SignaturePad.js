import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';

import { colors, radius } from '../../styles/theme';
import { SIGNATURE_BOX, buildStrokePath, convertToSignaturePoint } from '../../utils/signature';

const { width, height } = SIGNATURE_BOX;
const BASELINE_Y = 118;
const BASELINE_INSET = 20;

/** Touch events are more frequent than renders, so the points of a stroke accumulate outside React's state. */
function createStrokeBuffer() {
  const points = [];
  return {
    addPoint(point) {
      points.push(point);
      return [...points];
    },
    drainPoints: () => points.splice(0),
  };
}

/** Shows `strokes`, and calls `onAddStroke(stroke)` each time the finger lifts. */
export default function SignaturePad({ strokes, onAddStroke }) {
  const [padWidth, setPadWidth] = useState(width);
  const [activeStroke, setActiveStroke] = useState([]);
  const [strokeBuffer] = useState(createStrokeBuffer);

  function addPoint(event) {
    setActiveStroke(strokeBuffer.addPoint(convertToSignaturePoint(event, padWidth)));
  }

  function finishStroke() {
    const stroke = strokeBuffer.drainPoints();
    if (stroke.length > 0) onAddStroke(stroke);
    setActiveStroke([]);
  }

  // With no minimum distance the gesture activates before an enclosing scroll view can.
  const drawGesture = Gesture.Pan()
    .withTestId('signature-gesture')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(finishStroke);
  const visibleStrokes = activeStroke.length > 0 ? [...strokes, activeStroke] : strokes;

  return (
    <GestureDetector gesture={drawGesture}>
      <View
        accessible
        role="img"
        aria-label={visibleStrokes.length > 0 ? 'Signature pad, signed' : 'Signature pad, empty'}
        collapsable={false}
        onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
        style={styles.pad}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} style={styles.drawing}>
          <Line
            x1={BASELINE_INSET}
            x2={width - BASELINE_INSET}
            y1={BASELINE_Y}
            y2={BASELINE_Y}
            stroke={colors.textSecondary}
            strokeDasharray="3 4"
          />
          {visibleStrokes.map((stroke, index) => (
            <Path
              key={index}
              d={buildStrokePath(stroke)}
              fill="none"
              stroke={colors.ink}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: width / height,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
  drawing: { pointerEvents: 'none' },
});
