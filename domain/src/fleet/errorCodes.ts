export type FleetErrorCode =
  | 'vehicle-limit'
  | 'duplicate-vin'
  | 'duplicate-plate'
  | 'vehicle-has-open-job'
  | 'meter-in-use'
  | 'meter-missing'
  | 'reading-required'
  | 'reading-too-low'
  | 'reading-implausible'
  | 'reading-changed'
  | 'service-plan-limit'
  | 'service-date-in-future'
  | 'record-has-report';
