import type { Report } from '@milestones/core/imports/imports';
import { setAsideOf } from '@milestones/core/imports/reasons';
import type { ReactElement } from 'react';
import { Banner } from '../components/banner';
import { Row } from '../components/row';
import { Section } from '../components/section';
import { useFormat } from '../state/format';

/** What an import read, and what it set aside and why. */
export function ReportSection({ report }: { report: Report }): ReactElement {
  const format = useFormat();
  const { source, points, newFixes, betterFixes, span, remarks } = report;
  const reasons = setAsideOf(report);
  return (
    <>
      <Section title="What was read" note={remarks.join('\n')}>
        <Row
          title={source === 'photo' ? 'Photos with a place and date' : 'Positions read'}
          detail={span && format.dateRange(span.from, span.to)}
          value={format.number(points)}
        />
        <Row
          title="New to your history"
          detail={
            source === 'file' && newFixes > 0 ? 'Records, borders and about one position a kilometre' : null
          }
          value={format.number(newFixes)}
        />
        {betterFixes > 0 && <Row title="More exact than before" value={format.number(betterFixes)} />}
      </Section>
      {reasons.length > 0 && (
        <Section title="Set aside">
          {reasons.map(({ reason, label, why, count }) => (
            <Row key={reason} title={label} detail={why} value={format.number(count)} />
          ))}
        </Section>
      )}
    </>
  );
}

export function LeftOut({ report }: { report: Report }): ReactElement | null {
  if (report.leftOut.length === 0) return null;
  return <Banner tone="caution" title="Not every file could be used" message={report.leftOut.join('\n')} />;
}
