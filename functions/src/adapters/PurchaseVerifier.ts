export interface VerifiedPurchase {
  companyId: string;
  expiresAt: number;
}

export interface PurchaseVerifier {
  /** Asks the store about `purchaseId`. Rejects with an `AppError` if the store does not confirm it. */
  verify(purchaseId: string): Promise<VerifiedPurchase>;
}
