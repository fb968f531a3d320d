import {prepareDuplicateIndex} from '../duplicates/findDuplicates';
import {type Incremental, runToCompletion} from '../incremental';
import type {CheckResolution} from '../records/checkResolution';
import {compareText} from '../text';
import {sumYen} from '../yen';
import {CHECK_IDS, type CheckId, CHECKS, SUPERSEDING_CHECKS} from './catalog';
import type {Finding} from './finding';
import {findResolution} from './resolutions';
import {type CheckInput, prepareTransactions} from './transactions';

export interface ReportedFinding extends Finding {
  check: CheckId;
}

/** One check's unresolved findings. */
export interface FindingGroup {
  check: CheckId;
  findings: ReportedFinding[];
  isError: boolean;
  amountYen: number;
}

export interface ResolvedFinding {
  finding: ReportedFinding;
  resolution: CheckResolution;
}

export interface CheckReport {
  input: CheckInput;
  /** Non-empty groups. They and their findings list certain errors first, then by yen at stake. */
  groups: FindingGroup[];
  /** Newest first. */
  resolved: ResolvedFinding[];
  openCount: number;
  errorCount: number;
}

type Urgency = Pick<Finding, 'isError' | 'amountYen'>;

function compareUrgency(left: Urgency, right: Urgency): number {
  return Number(right.isError) - Number(left.isError) || right.amountYen - left.amountYen;
}

function omitSuperseded(check: CheckId, findings: Finding[], groups: FindingGroup[]): Finding[] {
  const explainedEntries = new Set(
    groups
      .filter(group => SUPERSEDING_CHECKS[check]?.includes(group.check))
      .flatMap(group => group.findings.flatMap(finding => finding.entries)),
  );
  return findings.filter(
    ({entries}) => entries.length === 0 || !entries.every(entry => explainedEntries.has(entry)),
  );
}

/** Yields between checks, and within those that do much work for each entry. */
export function* runChecksInSteps(input: CheckInput): Incremental<CheckReport> {
  yield* prepareTransactions(input);
  yield* prepareDuplicateIndex(input.books);
  const report: CheckReport = {input, groups: [], resolved: [], openCount: 0, errorCount: 0};
  for (const check of CHECK_IDS) {
    yield;
    const outcome = CHECKS[check](input);
    const results = Array.isArray(outcome) ? outcome : yield* outcome;
    const findings: ReportedFinding[] = [];
    for (const result of omitSuperseded(check, results, report.groups)) {
      const finding = {check, ...result};
      const resolution = findResolution(input.books, finding);
      if (resolution) report.resolved.push({finding, resolution});
      else findings.push(finding);
    }
    if (findings.length > 0) {
      const errorCount = findings.filter(finding => finding.isError).length;
      const amountYen = sumYen(findings, finding => finding.amountYen);
      findings.sort(compareUrgency);
      report.groups.push({check, findings, isError: errorCount > 0, amountYen});
      report.openCount += findings.length;
      report.errorCount += errorCount;
    }
  }
  report.groups.sort(compareUrgency);
  report.resolved.sort((left, right) =>
    compareText(right.resolution.resolvedAt, left.resolution.resolvedAt),
  );
  return report;
}

export function runChecks(input: CheckInput): CheckReport {
  return runToCompletion(runChecksInSteps(input));
}

export function listOpenFindings(report: CheckReport, check?: CheckId): ReportedFinding[] {
  return report.groups
    .filter(group => check === undefined || group.check === check)
    .flatMap(group => group.findings);
}
