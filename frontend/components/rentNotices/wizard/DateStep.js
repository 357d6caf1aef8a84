import { useWatch } from 'react-hook-form';

import { formatDate } from '../../../utils/dates';
import { SERVICE_METHODS } from '../../../utils/rentNotices';
import { DateField } from '../../forms';
import { Callout, Card, Heading, QueryState, Timeline } from '../../ui';

function buildTimelineItems(assessment, effectiveDate, serviceMethod, isValid) {
  const intervalTitle = assessment.isExtraWeekRequired ? '53 weeks have passed' : '12 months have passed';
  const limits = [
    { date: assessment.servedDate, icon: SERVICE_METHODS[serviceMethod].icon, title: 'Notice served' },
    { date: assessment.noticeEndDate, icon: 'hourglass-outline', title: 'Two months’ notice ends' },
    assessment.intervalEndDate > assessment.servedDate && {
      date: assessment.intervalEndDate,
      icon: 'calendar-outline',
      title: intervalTitle,
    },
  ];
  const start = isValid
    ? { date: effectiveDate, title: 'New rent starts', tone: 'success', icon: 'checkmark' }
    : { date: effectiveDate, title: 'New rent can’t start', tone: 'danger', icon: 'close' };
  return [...limits.filter(Boolean).map((limit) => ({ ...limit, tone: 'info' })), start]
    .sort((first, second) => first.date.localeCompare(second.date))
    .map(({ date, ...item }) => ({ ...item, description: formatDate(date) }));
}

export default function DateStep({ form: { control }, tenancy, assessmentQuery, problems }) {
  const [effectiveDate, serviceMethod] = useWatch({ control, name: ['effectiveDate', 'serviceMethod'] });
  const earliestDate = assessmentQuery.data?.earliestEffectiveDate;

  return (
    <>
      <Heading title="When does it start?" message="Pick any date, and we’ll check it against every rule." />
      <DateField
        control={control}
        name="effectiveDate"
        label="New rent starts"
        hint={earliestDate && `The earliest valid date is ${formatDate(earliestDate)}.`}
      />
      {problems}
      {Boolean(tenancy.endDate) && tenancy.endDate < effectiveDate && (
        <Callout
          tone="warning"
          message={`The tenancy ends on ${formatDate(tenancy.endDate)}, so this rent would never start.`}
        />
      )}
      <QueryState query={assessmentQuery} isCompact>
        {(assessment) => (
          <Card>
            <Timeline items={buildTimelineItems(assessment, effectiveDate, serviceMethod, !problems)} />
          </Card>
        )}
      </QueryState>
    </>
  );
}
