import { useQuery } from '@tanstack/react-query';

import type { DevApi } from '../../devApi';

interface LoginsSectionProps {
  devApi: DevApi;
  onSelect: (email: string) => void;
}

export function LoginsSection({ devApi, onSelect }: LoginsSectionProps) {
  // The server may still be migrating and seeding when the page opens.
  const logins = useQuery({
    queryKey: ['logins'],
    queryFn: devApi.listLogins,
    retry: true,
    retryDelay: 2000,
  });

  return (
    <section>
      <h2>Test logins</h2>
      {logins.isPending && <small>Waiting for the server…</small>}
      {logins.data?.map(({ email, label }) => (
        <button key={email} onClick={() => onSelect(email)}>
          {label}
          <small>{email}</small>
        </button>
      ))}
    </section>
  );
}
