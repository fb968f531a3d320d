import {type CheckReport, runChecksInSteps} from '@aotoji/books/checks/report';
import type {CheckInput} from '@aotoji/books/checks/transactions';
import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';

/** Half a frame at 60 Hz. Once it has passed, pending taps and saves run before the next step. */
const TIME_SLICE_MS = 8;

export interface CheckResult {
  /** The latest finished report. It stays in place while a newer one is computed. */
  report?: CheckReport;
  error?: unknown;
}

function waitForNextTask(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

function waitForPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => resolve(waitForNextTask())));
}

/** Computes one user's reports in the background, once per input however many screens ask. */
export class CheckRunner {
  readonly resultsByYear = createStore<Record<number, CheckResult>>(() => ({}));
  private readonly latestInputs = new Map<number, CheckInput>();

  async requestReport(input: CheckInput): Promise<void> {
    const {year} = input;
    if (shallow(this.latestInputs.get(year), input)) return;
    this.latestInputs.set(year, input);
    await waitForPaint();
    try {
      const report = await this.computeReport(input);
      if (report) this.resultsByYear.setState({[year]: {report}});
    } catch (error) {
      this.latestInputs.delete(year);
      this.resultsByYear.setState({[year]: {error}});
    }
  }

  /** Resolves to null if a newer input for the year arrives first. */
  private async computeReport(input: CheckInput): Promise<CheckReport | null> {
    const steps = runChecksInSteps(input);
    let sliceStartMs = Date.now();
    while (this.latestInputs.get(input.year) === input) {
      const step = steps.next();
      if (step.done) return step.value;
      if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
        await waitForNextTask();
        sliceStartMs = Date.now();
      }
    }
    return null;
  }
}
