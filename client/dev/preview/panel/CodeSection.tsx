import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useState } from 'react';

import type { DevApi } from '../../devApi';

export function CodeSection({ devApi }: { devApi: DevApi }) {
  const [email, setEmail] = useState('');
  const lookup = useMutation({ mutationFn: devApi.getLatestCode });
  const isCodeMissing = isAxiosError(lookup.error) && lookup.error.status === 404;

  return (
    <section>
      <h2>Emailed code</h2>
      <form
        className="row"
        onSubmit={(event) => {
          event.preventDefault();
          lookup.mutate(email);
        }}
      >
        <input
          type="email"
          required
          aria-label="Email address"
          placeholder="you@example.com"
          size={1}
          value={email}
          onChange={(event) => setEmail(event.target.value)}
        />
        <button>Show</button>
      </form>
      {lookup.data && <output>{lookup.data}</output>}
      {lookup.error && (
        <p role="alert">
          {isCodeMissing ? 'No code has been sent to this address.' : lookup.error.message}
        </p>
      )}
    </section>
  );
}
