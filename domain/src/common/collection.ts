/** A top-level Firestore document. Timestamps in all documents are epoch milliseconds. */
export interface CompanyDocument {
  id: string;
  companyId: string;
}

/** Names a collection and carries its document type for the app and the functions. */
export interface Collection<Document> {
  name: string;
  /** Never set; it exists for type inference. */
  documentType?: Document;
}
