import { getHazardBadge } from '../../../utils/hazards';
import { getRatingOption, getResultBadge, toPhoto } from '../../../utils/inspections';
import { joinDetails } from '../../../utils/text';
import PhotoGrid from '../../files/PhotoGrid';
import { AppText, Badge, Row, Stack } from '../../ui';

const NOT_INSPECTED_BADGE = { label: 'Not inspected', tone: 'neutral' };

export default function ReportItem({ item, showsRoom }) {
  const previousOption =
    item.previousRating !== item.rating && getRatingOption(item.kind, item.previousRating);
  const caption = joinDetails(showsRoom && item.room, previousOption && `Last time: ${previousOption.label}`);

  return (
    <Stack gap="sm">
      <Row align="flex-start">
        <Stack gap="none" flex={1}>
          <AppText variant="row">{item.item}</AppText>
          {Boolean(caption) && <AppText variant="caption">{caption}</AppText>}
        </Stack>
        <Badge {...(getResultBadge(item) ?? NOT_INSPECTED_BADGE)} />
      </Row>
      {item.hazard && <Badge {...getHazardBadge(item)} />}
      {item.kind === 'bedroomSize' && item.needsAction && (
        <AppText>Below the minimum size for a licensed HMO.</AppText>
      )}
      {Boolean(item.note) && <AppText selectable>{item.note}</AppText>}
      {item.hazard && <AppText color="textPrimary">Action: {item.hazard.action}</AppText>}
      {item.photoFileIds.length > 0 && <PhotoGrid photos={item.photoFileIds.map(toPhoto)} columnCount={4} />}
    </Stack>
  );
}
