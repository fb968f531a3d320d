/** @jsxImportSource react */
import {createRoot} from 'react-dom/client';
import {TEST_LOGIN_PASSWORD, TEST_LOGINS} from '../seed/testLogins';

createRoot(document.querySelector('aside')!).render(
  <>
    <h2>Test logins</h2>
    <p>
      Password: <code>{TEST_LOGIN_PASSWORD}</code>
    </p>
    <dl>
      {Object.values(TEST_LOGINS).map(({email, description}) => (
        <div key={email}>
          <dt>
            <code>{email}</code>
          </dt>
          <dd>{description}</dd>
        </div>
      ))}
    </dl>
    <p>
      Sign-up and sign-in codes arrive in the{' '}
      <a href={import.meta.env.VITE_INBOX_URL} target="_blank" rel="noreferrer">
        local inbox
      </a>
      .
    </p>
    <p>Without a webcam, the camera shows sample receipts.</p>
  </>,
);
