import { type AttachmentSummary } from '@rigwright/domain';

export type MediaParamList = {
  Photo: { attachment: AttachmentSummary };
  Pdf: { attachment: AttachmentSummary; pageNumber?: number };
};
