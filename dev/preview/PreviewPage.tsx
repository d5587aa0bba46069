import { type ReactNode, useState } from 'react';

import { AccountSwitcher } from './AccountSwitcher';
import { Mailbox } from './Mailbox';
import {
  CONDITION_LABELS,
  type Condition,
  isConditionActive,
  setCondition,
} from '../fakes/conditions';
import './preview.css';

/** The phone frame and the development controls around it. */
export function PreviewPage(): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);
  const restartApp = (): void => setLaunchCount((count) => count + 1);
  return (
    <main className="preview">
      <div className="phone">
        <iframe key={launchCount} title="Plenum" src="/" allow="geolocation; camera" />
      </div>
      <aside>
        <h1>Plenum preview</h1>
        <h2>Sign in as</h2>
        <AccountSwitcher onSignedIn={restartApp} />
        <h2>Phone</h2>
        <div className="options">
          {(Object.keys(CONDITION_LABELS) as Condition[]).map((condition) => (
            <label key={condition}>
              <input
                type="checkbox"
                defaultChecked={isConditionActive(condition)}
                onChange={({ target }) => setCondition(condition, target.checked)}
              />
              {CONDITION_LABELS[condition]}
            </label>
          ))}
          <button onClick={restartApp}>Restart the app</button>
        </div>
        <h2>Mailbox</h2>
        <Mailbox />
      </aside>
    </main>
  );
}
