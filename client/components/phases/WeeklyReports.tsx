import { useState } from 'react';

import type { ActivePhaseResponse, ReportResponse, WeightUnit } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { Badge, Icon, ListGroup, ListRow } from '@/components/ui';
import { formatLongDate } from '@/utils/dates';
import { formatKcal } from '@/utils/nutrients';
import { formatBodyweight } from '@/utils/weight';

import { PACES, formatRate, getReportWeekNumber } from './phaseText';

const COLLAPSED_REPORT_COUNT = 4;

function describeReport(report: ReportResponse, unit: WeightUnit): string {
  const { average_kg: averageKg, kcal_change: kcalChange } = report;
  const target = formatKcal(report.kcal);
  return [
    averageKg !== null && formatBodyweight(averageKg, unit),
    report.is_early_estimate && 'early estimate',
    kcalChange === 0
      ? `${target} kcal`
      : `${kcalChange > 0 ? 'up' : 'down'} ${Math.abs(kcalChange)} to ${target} kcal`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function WeeklyReports({ phase }: { phase: ActivePhaseResponse }) {
  const { summary, reports } = phase;
  const unit = useWeightUnit();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);

  return (
    <ListGroup title="Weekly reports">
      {reports.length === 0 && (
        <ListRow
          icon="calendar-outline"
          title={`First report on ${formatLongDate(phase.first_report_date)}`}
          subtitle="Weigh in three or more times a week and log your food, so that it has something to go on."
        />
      )}
      {visibleReports.map((report) => {
        const week = `Week ${getReportWeekNumber(summary.start_date, report.date)}`;
        return (
          <ListRow
            key={report.date}
            title={
              report.rate_percent === null ? week : `${week} · ${formatRate(report.rate_percent)}`
            }
            subtitle={describeReport(report, unit)}
            trailing={<Badge {...PACES[report.pace]} className="max-w-[45%]" />}
          />
        );
      })}
      {visibleReports.length < reports.length && (
        <ListRow
          title={`Show all ${reports.length} weeks`}
          trailing={<Icon name="chevron-down" size={18} color="muted" />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
