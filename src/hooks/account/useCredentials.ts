import { type AppError } from '@rigwright/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '../../context/DependenciesContext';
import {
  changePassword,
  sendPasswordReset,
  signIn,
  type Credentials,
  type PasswordChange,
} from '../../services/account/credentialService';
import { useLanguage } from '../common/useLanguage';

export function useSignIn(): UseMutationResult<string, AppError, Credentials> {
  const { firebase } = useDependencies();
  return useMutation({ mutationFn: (credentials) => signIn(firebase, credentials) });
}

export function usePasswordReset(): UseMutationResult<void, AppError, string> {
  const { firebase } = useDependencies();
  const language = useLanguage();
  return useMutation({ mutationFn: (email) => sendPasswordReset(firebase, email, language) });
}

export function usePasswordChange(): UseMutationResult<void, AppError, PasswordChange> {
  const { firebase } = useDependencies();
  return useMutation({ mutationFn: (passwordChange) => changePassword(firebase, passwordChange) });
}
