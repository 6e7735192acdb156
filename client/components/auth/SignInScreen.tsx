import { useState } from 'react';

import { useAuthState } from '@/auth/useAuthState';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const authState = useAuthState();
  const expiredEmail = authState.status === 'signedOut' ? authState.expiredEmail : null;
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      hasExpired={expiredEmail !== null}
      isAccountDeleted={authState.status === 'signedOut' && Boolean(authState.isAccountDeleted)}
      onCodeSent={(sentEmail) => {
        setEmail(sentEmail);
        setIsCodeSent(true);
      }}
    />
  );
}
