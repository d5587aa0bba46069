import { type ReactNode, useEffect, useState } from 'react';

import { type DevAccount, fetchAccounts, signInThroughMailbox } from './devApi';
import { ROLE_LABELS } from '../../src/utils/roles';
import { fakeTokenStorage } from '../fakes/tokenStorage';

export function AccountSwitcher({ onSignedIn }: { onSignedIn(): void }): ReactNode {
  const [accounts, setAccounts] = useState<DevAccount[]>([]);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => void fetchAccounts().then(setAccounts, setError), []);

  const switchAccount = async (email: string): Promise<void> => {
    setError(null);
    await fakeTokenStorage.writeSession(JSON.stringify(await signInThroughMailbox(email)));
    onSignedIn();
  };

  return (
    <div className="options">
      {accounts.map(({ email, name, role }) => (
        <button key={email} title={email} onClick={() => switchAccount(email).catch(setError)}>
          {name || email}
          <small>
            {role === 'customer' ? `Customer, ${email.split(/[@.]/).at(-2)}` : ROLE_LABELS[role]}
          </small>
        </button>
      ))}
      {error && <p role="alert">{error.message}</p>}
    </div>
  );
}
