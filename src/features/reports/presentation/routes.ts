import type {ReportRequest} from '../domain/report';
import {ReportListScreen} from './ReportListScreen';
import {ReportScreen} from './ReportScreen';

export type ReportParamList = {
  Reports: undefined;
  Report: ReportRequest;
};

export const REPORT_SCREENS = {
  Reports: ReportListScreen,
  Report: ReportScreen,
};
