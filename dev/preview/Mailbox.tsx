import { type ReactNode, useEffect, useState } from 'react';

import { type DevMessage, fetchMessages } from './devApi';

const POLL_INTERVAL_MS = 2000;
const VISIBLE_MESSAGE_COUNT = 5;

export function Mailbox(): ReactNode {
  const [messages, setMessages] = useState<DevMessage[] | null>([]);

  useEffect(() => {
    const timer = setInterval(
      () => fetchMessages().then(setMessages, () => setMessages(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  if (!messages) return <p>The API is unreachable.</p>;
  if (messages.length === 0) return <p>Sign-in codes and other email appear here.</p>;
  return messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ to, subject, body }, index) => (
    <details key={index}>
      <summary>
        {subject}
        <small>{to}</small>
      </summary>
      {body}
    </details>
  ));
}
