export type ServiceJobErrorCode = 'job-finished' | 'job-not-finished' | 'job-photo-limit';
