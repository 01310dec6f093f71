import { createCompanyContract, type AppError } from '@rigwright/domain';
import { skipToken, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAuth } from '../../context/AuthContext';
import { useDependencies } from '../../context/DependenciesContext';
import { useErrors } from '../../context/ErrorContext';
import { hasSignedInUser } from '../../services/account/authUserService';
import { createOrSignInUser, signIn, type Credentials } from '../../services/account/credentialService';
import {
  readSignUpDraft,
  runWithSignUpDraft,
  type SignUpDraft,
} from '../../services/account/signUpDraftService';
import { callFunction } from '../../services/common/callFunction';
import { useLanguage } from '../common/useLanguage';

/** Returns the names of the user's interrupted sign-up, or `undefined` while they load and without a user. */
export function useSignUpDraft(): SignUpDraft | undefined {
  const { storage } = useDependencies();
  const uid = useAuth().user?.uid;
  return useQuery({
    queryKey: ['signUpDraft'],
    queryFn: uid === undefined ? skipToken : () => readSignUpDraft(storage, uid),
  }).data;
}

/** Returns a function that runs `operation` for the current user, or first signs in or creates one with `credentials`. */
export function useSignUpRunner(): (
  credentials: Partial<Credentials> & { hasUser?: boolean },
  draft: SignUpDraft,
  operation: () => Promise<void>,
) => Promise<void> {
  const { firebase, storage } = useDependencies();
  const { user, deferSignIn } = useAuth();
  const { showError } = useErrors();

  return async ({ email = '', password = '', hasUser = false }, draft, operation) => {
    if (user) return runWithSignUpDraft(storage, user.uid, draft, operation);
    try {
      await deferSignIn(async () => {
        const uid = await (hasUser ? signIn : createOrSignInUser)(firebase, { email, password });
        await runWithSignUpDraft(storage, uid, draft, operation);
      });
    } catch (error) {
      // The new user remounts the navigator, so the form that would show the error is gone.
      if (hasSignedInUser(firebase)) showError(error);
      throw error;
    }
  };
}

interface SignUp {
  companyName: string;
  displayName: string;
}

/** Creates a company, and first a user with `credentials` if none is signed in. */
export function useCompanyCreation(): UseMutationResult<void, AppError, SignUp & Partial<Credentials>> {
  const { firebase, deviceLocale } = useDependencies();
  const language = useLanguage();
  const runSignUp = useSignUpRunner();
  const [companyId] = useState(randomUUID);

  return useMutation({
    mutationFn({ companyName, displayName, ...credentials }) {
      const draft = { companyName, displayName };
      const request = { ...draft, companyId, language, timeZone: deviceLocale.timeZone };
      return runSignUp(credentials, draft, () => callFunction(firebase, createCompanyContract, request));
    },
  });
}
