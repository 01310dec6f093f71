export interface Billing {
  getState(): Promise<{ status: 'unavailable' }>;
}
