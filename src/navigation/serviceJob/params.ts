export type ServiceJobParamList = {
  Service: undefined;
  ServiceJob: { jobId: string };
  Report: { jobId: string };
};
