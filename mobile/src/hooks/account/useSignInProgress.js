import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import {
  pendingSignInChanged,
  selectPendingSignIn,
  selectSignOutReason,
} from '../../store/sessionSlice';

const CODE_LIFETIME_MS = 10 * 60 * 1000;

/** Returns the e-mail sign-in's step, persisted because the system can close the app meanwhile. */
export function useSignInProgress() {
  const dispatch = useDispatch();
  const { requestSignInCode } = useSession();
  const { language } = useLocale();
  const { email = '', codeSentAtMs = null } = useSelector(selectPendingSignIn) ?? {};
  const signOutReason = useSelector(selectSignOutReason);
  // A code that expires on screen keeps its step, which offers a new code.
  const [mountedAtMs] = useState(Date.now);

  return {
    email,
    isCodeSent: codeSentAtMs !== null && mountedAtMs - codeSentAtMs < CODE_LIFETIME_MS,
    signOutReason,
    async sendCode(recipient) {
      await requestSignInCode(recipient, language);
      dispatch(pendingSignInChanged({ email: recipient, codeSentAtMs: Date.now() }));
    },
    editEmail: () => dispatch(pendingSignInChanged({ email, codeSentAtMs: null })),
  };
}
