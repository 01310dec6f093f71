import { AppError, attachmentCollection, FILE_SIZE_HEADER, idSchema } from '@rigwright/domain';
import { onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import { number, object } from 'yup';

import { BASE_FUNCTION_OPTIONS, parseRequest } from '../common/defineCallable';
import { getCompanyDocument } from '../common/documents';
import { convertToHttpsError } from '../common/httpsError';
import { loadMemberContext, type MemberContext } from '../common/memberContext';
import { type FunctionDependencies } from '../dependencies';
import { readChunk, writeChunk } from './chunks';
import { uploadCollection } from './collections';
import { requireOwnUpload } from './openUpload';

type Response = Parameters<HttpsFunction>[1];

interface ChunkAddress {
  attachmentId: string;
  chunkIndex: number;
}

const chunkAddressSchema = object({
  attachmentId: idSchema,
  chunkIndex: number().integer().min(0).required(),
});

async function authenticateRequest(
  dependencies: FunctionDependencies,
  request: Request,
): Promise<MemberContext> {
  const idToken = request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1];
  if (idToken === undefined) throw new AppError('unauthenticated', 'the request has no ID token');
  const { uid } = await dependencies.auth.verifyIdToken(idToken).catch(() => {
    throw new AppError('unauthenticated', 'the ID token is invalid or has expired');
  });
  return loadMemberContext(dependencies, uid);
}

async function receiveChunk(
  context: MemberContext,
  { attachmentId, chunkIndex }: ChunkAddress,
  bytes: Buffer,
): Promise<void> {
  const upload = await getCompanyDocument(context, uploadCollection, attachmentId);
  requireOwnUpload(context, upload);
  await writeChunk(context, upload, chunkIndex, bytes);
}

async function sendChunk(
  context: MemberContext,
  { attachmentId, chunkIndex }: ChunkAddress,
  response: Response,
): Promise<void> {
  const [attachment, bytes] = await Promise.all([
    getCompanyDocument(context, attachmentCollection, attachmentId),
    readChunk(context, attachmentId, chunkIndex),
  ]);
  response
    .set({
      'Content-Type': 'application/octet-stream',
      'Cache-Control': 'no-store',
      'Access-Control-Expose-Headers': FILE_SIZE_HEADER,
      [FILE_SIZE_HEADER]: String(attachment.sizeBytes),
    })
    .end(bytes);
}

/** `PUT /<attachmentId>/<chunkIndex>` stores a chunk of a started upload, and `GET` returns one. */
export function media(dependencies: FunctionDependencies): HttpsFunction {
  return onRequest(
    { ...BASE_FUNCTION_OPTIONS, memory: '512MiB', concurrency: 20, timeoutSeconds: 120, cors: true },
    async (request, response) => {
      try {
        const context = await authenticateRequest(dependencies, request);
        const [attachmentId, chunkIndex] = request.path.split('/').slice(-2);
        const address = parseRequest(chunkAddressSchema, { attachmentId, chunkIndex });
        if (request.method === 'GET') return await sendChunk(context, address, response);
        if (request.method !== 'PUT' || !Buffer.isBuffer(request.body)) {
          throw new AppError('invalid-request', `${request.method} is neither a GET nor a binary PUT`);
        }
        await receiveChunk(context, address, request.body);
        response.status(204).end();
      } catch (error) {
        const { httpErrorCode, details } = convertToHttpsError(error);
        response.status(httpErrorCode.status).json(details);
      }
    },
  );
}
