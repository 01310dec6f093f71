import {
  chatCollection,
  createTextMatcher,
  getSearchableTexts,
  messageCollection,
  outcomeCollection,
  parseSearchTerms,
  searchChatsContract,
  type Chat,
  type ChatSearchResult,
  type Collection,
  type CompanyDocument,
} from '@rigwright/domain';
import { type Query } from 'firebase-admin/firestore';

import { defineCallable } from '../common/defineCallable';
import {
  findCompanyDocument,
  queryCompanyDocuments,
  readDocuments,
  type CompanyScope,
} from '../common/documents';

/** The number of documents that are read from each collection for the rarest term. */
const MAX_HIT_COUNT = 100;
/** Firestore bills a count of up to 1,000 index entries as one read. */
const MAX_COUNTED_HITS = 1_000;
const MAX_CANDIDATE_COUNT = 60;
const MAX_TERM_COUNT = 8;
const MAX_RESULT_COUNT = 30;

/** A chat, and the messages and outcome notes of it that have matched so far. */
interface Candidate {
  chat: Chat;
  texts: string[];
  tokens: string[];
}

interface Hit extends Omit<Candidate, 'chat'> {
  chatId: string;
  createdAt: number;
}

function queryByToken<Document extends CompanyDocument>(
  scope: CompanyScope,
  collection: Collection<Document>,
  token: string,
): Query<Document> {
  return queryCompanyDocuments(scope, collection)
    .where('searchTokens', 'array-contains', token)
    .orderBy('createdAt', 'desc');
}

/** Returns the newest `limit` messages and outcomes with `token`, in the whole company or in `chatId`. */
async function readHits(scope: CompanyScope, token: string, limit: number, chatId?: string): Promise<Hit[]> {
  function read<Document extends CompanyDocument>(collection: Collection<Document>): Promise<Document[]> {
    const query = queryByToken(scope, collection, token).limit(limit);
    return readDocuments(chatId === undefined ? query : query.where('chatId', '==', chatId));
  }
  const [outcomes, messages] = await Promise.all([read(outcomeCollection), read(messageCollection)]);
  return [
    ...outcomes.map((outcome) => ({ ...outcome, texts: [outcome.note ?? ''] })),
    ...messages.reverse().map((message) => ({ ...message, texts: getSearchableTexts(message) })),
  ].map(({ searchTokens, ...hit }) => ({ ...hit, tokens: searchTokens }));
}

async function sortByRarity(scope: CompanyScope, tokens: string[]): Promise<string[]> {
  if (tokens.length < 2) return tokens;
  const countedTokens = await Promise.all(
    tokens.map(async (token) => {
      const query = queryByToken(scope, messageCollection, token).limit(MAX_COUNTED_HITS);
      return { token, count: (await query.count().get()).data().count };
    }),
  );
  return countedTokens.sort((first, second) => first.count - second.count).map(({ token }) => token);
}

/** Returns the chats that most recently had `token` in a title, a message or an outcome note. */
async function readCandidates(
  scope: CompanyScope,
  token: string,
): Promise<{ candidates: Candidate[]; isTruncated: boolean }> {
  const [hits, titleHits] = await Promise.all([
    readHits(scope, token, MAX_HIT_COUNT),
    readDocuments(queryByToken(scope, chatCollection, token).limit(MAX_CANDIDATE_COUNT + 1)),
  ]);
  const newestHits = [...hits, ...titleHits.map(({ id, createdAt }) => ({ chatId: id, createdAt }))].sort(
    (first, second) => second.createdAt - first.createdAt,
  );
  const chatIds = [...new Set(newestHits.map(({ chatId }) => chatId))];
  const chats = await Promise.all(
    chatIds
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(
        (chatId) =>
          titleHits.find(({ id }) => id === chatId) ?? findCompanyDocument(scope, chatCollection, chatId),
      ),
  );

  // A confirmed outcome can belong to a deleted chat.
  const candidates = chats
    .filter((chat) => chat !== null)
    .map((chat) =>
      addHits(
        { chat, texts: [], tokens: chat.searchTokens },
        hits.filter(({ chatId }) => chatId === chat.id),
      ),
    );
  return { candidates, isTruncated: hits.length >= MAX_HIT_COUNT || chatIds.length > MAX_CANDIDATE_COUNT };
}

function addHits({ chat, texts, tokens }: Candidate, hits: readonly Hit[]): Candidate {
  return {
    chat,
    texts: [...texts, ...hits.flatMap((hit) => hit.texts)],
    tokens: [...tokens, ...hits.flatMap((hit) => hit.tokens)],
  };
}

/** Returns `null` unless each of `tokens` occurs somewhere in the candidate's chat. */
async function matchAllTokens(
  scope: CompanyScope,
  candidate: Candidate,
  tokens: readonly string[],
): Promise<Candidate | null> {
  let match = candidate;
  for (const token of tokens) {
    if (match.tokens.includes(token)) continue;
    const hits = await readHits(scope, token, 1, match.chat.id);
    if (hits.length === 0) return null;
    match = addHits(match, hits);
  }
  return match;
}

/** Starts from the rarest term, so the number of reads does not depend on the number of chats. */
export const searchChats = defineCallable(
  searchChatsContract,
  { access: 'member' },
  async ({ query }, context) => {
    const tokens = parseSearchTerms(query).map(({ token }) => token);
    const [rarestToken, ...otherTokens] = await sortByRarity(context, tokens.slice(0, MAX_TERM_COUNT));
    if (rarestToken === undefined) return { results: [], isTruncated: false };

    const { candidates, isTruncated } = await readCandidates(context, rarestToken);
    const matches = (
      await Promise.all(candidates.map((candidate) => matchAllTokens(context, candidate, otherTokens)))
    ).filter((match) => match !== null);

    const matcher = createTextMatcher(query);
    const results: ChatSearchResult[] = matches
      .sort((first, second) => second.chat.updatedAt - first.chat.updatedAt)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ chat, texts }) => ({ chat, matchingLine: matcher.findMatchingLine(texts) }));
    return { results, isTruncated: isTruncated || matches.length > MAX_RESULT_COUNT };
  },
);
