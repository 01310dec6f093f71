import { type VerifiedPurchase } from '../../functions/src/adapters/PurchaseVerifier';

/** The id holds the whole purchase, because the app and the functions share no fake store. */
export function formatFakePurchaseId({ companyId, expiresAt }: VerifiedPurchase): string {
  return `fake-purchase:${companyId}:${expiresAt}`;
}

export function parseFakePurchaseId(purchaseId: string): VerifiedPurchase | null {
  const [, companyId, expiresAt] = /^fake-purchase:([\w-]+):(\d+)$/.exec(purchaseId) ?? [];
  return companyId === undefined ? null : { companyId, expiresAt: Number(expiresAt) };
}
