import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1_500;

interface Login {
  email: string;
  description: string;
}

interface SignInCode {
  email: string;
  code: string;
}

/** Lists the test logins and the latest code that the dev SMTP server received. */
export function SignInPanel() {
  const logins = usePolledJson<Login[]>('/dev/logins');
  const latestCode = usePolledJson<SignInCode | null>('/dev/codes/latest');
  return (
    <>
      <h2>Test logins</h2>
      <ul>
        {logins?.map(({ email, description }) => (
          <li key={email}>
            <code>{email}</code>
            <small>{description}</small>
          </li>
        ))}
      </ul>
      <h2>Latest sign-in code</h2>
      <output>{latestCode?.code}</output>
      <small>{latestCode?.email ?? 'Request one in the app. Any address works.'}</small>
    </>
  );
}

function usePolledJson<Body>(path: string): Body | undefined {
  const [body, setBody] = useState<Body>();
  useEffect(() => {
    async function fetchBody() {
      if (document.querySelector('.panel')?.checkVisibility()) {
        const response = await fetch(path).catch(() => undefined);
        setBody(response?.status === 200 ? await response.json() : undefined);
      }
    }
    void fetchBody();
    const timer = setInterval(fetchBody, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return body;
}
