import { useContext, useImperativeHandle, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ScrollContext } from '../../contexts/ScrollContext';
import { spacing } from '../../styles/theme';
import { AppText, Icon, Row, useAnnouncement } from '../ui';

/**
 * The label above a control, and its `error` message or `hint` below. A control without a text input
 * passes its `field.ref` as `ref`: react-hook-form's focus on the first error then scrolls it into view.
 */
export default function FieldFrame({ ref, label, isOptional, hint, error, children }) {
  const scrollRefs = useContext(ScrollContext);
  const frameRef = useRef(null);
  useAnnouncement(error);

  function scrollIntoView() {
    Keyboard.dismiss();
    frameRef.current?.measureLayout(scrollRefs.contentRef.current, (_left, top) =>
      scrollRefs.scrollViewRef.current?.scrollTo({ y: Math.max(top - spacing.lg, 0), animated: false }),
    );
  }
  useImperativeHandle(ref, () => (scrollRefs ? { focus: scrollIntoView } : {}));

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {Boolean(label) && (
        <Row wrap justify="space-between">
          <AppText variant="label">{label}</AppText>
          {isOptional && (
            <AppText variant="caption" color="textMuted">
              Optional
            </AppText>
          )}
        </Row>
      )}
      {children}
      {Boolean(error) && (
        <Row role="alert" gap="xs" align="flex-start">
          <Icon name="alert-circle" size={16} tone="danger" />
          <AppText variant="captionStrong" tone="danger">
            {error}
          </AppText>
        </Row>
      )}
      {!error && Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm },
});
