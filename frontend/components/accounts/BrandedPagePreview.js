import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../styles/theme';
import FileImage from '../files/FileImage';
import { AppText, Row, Stack } from '../ui';

const BODY_LINE_WIDTHS = ['100%', '94%', '98%', '60%'];

/** A sketch of the header and footer that `fanlight.core.pdf` draws on every page. */
export default function BrandedPagePreview({ name, logoFileId, footer }) {
  return (
    <Stack role="img" aria-label="Preview of a branded page" style={styles.page}>
      <Row justify="space-between">
        {Boolean(logoFileId) && (
          <FileImage fileId={logoFileId} contentFit="contain" contentPosition="left" style={styles.logo} />
        )}
        <AppText variant="captionStrong" color="ink" align={logoFileId ? 'right' : undefined}>
          {name}
        </AppText>
      </Row>
      <View style={styles.rule} />
      <Stack gap="sm" style={styles.body}>
        <AppText variant="cardTitle" color="ink">
          Inspection report
        </AppText>
        <View style={styles.accent} />
        {BODY_LINE_WIDTHS.map((width) => (
          <View key={width} style={[styles.bodyLine, { width }]} />
        ))}
      </Stack>
      <View style={styles.rule} />
      <Row justify="space-between" align="flex-end">
        <AppText color="ink" style={styles.footerText}>
          {footer}
        </AppText>
        <AppText color="ink" style={[styles.footerText, styles.pageNumber]}>
          Page 1 of 4
        </AppText>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { padding: spacing.xl, borderRadius: radius.badge, backgroundColor: colors.paper },
  logo: { width: 120, height: 30, backgroundColor: colors.paper },
  rule: { height: 1, backgroundColor: colors.ink, opacity: 0.15 },
  body: { paddingBottom: spacing.md },
  accent: { width: 28, height: 2, marginBottom: spacing.xs, backgroundColor: colors.primary },
  bodyLine: { height: 5, borderRadius: 3, backgroundColor: colors.ink, opacity: 0.08 },
  footerText: { fontSize: 9, lineHeight: 12, opacity: 0.75 },
  pageNumber: { flexShrink: 0 },
});
