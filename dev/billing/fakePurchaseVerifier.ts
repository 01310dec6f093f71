export { storePurchaseVerifier as fakePurchaseVerifier } from '../../functions/src/adapters/storePurchaseVerifier';
