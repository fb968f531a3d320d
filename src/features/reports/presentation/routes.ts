export type ReportParamList = {
  Reports: undefined;
  Report: {reportId: 'blueReturn'};
};

export const REPORT_SCREENS = {};
