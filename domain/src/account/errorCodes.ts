export type AccountErrorCode =
  | 'wrong-credentials'
  | 'wrong-password'
  | 'email-in-use'
  | 'weak-password'
  | 'too-many-attempts'
  | 'user-disabled'
  | 'recent-sign-in-required'
  | 'already-in-company'
  | 'ownership-transfer-required';
