import { createContext, use } from 'react';

import type { ApiClient } from '@/lib/api/apiTypes';
import type { Member } from '@/lib/auth/member';

export const MemberContext = createContext<Member | null>(null);

export function useMember(): Member {
  const member = use(MemberContext);
  if (!member) throw new Error('useMember is available only in routes under app/(member)');
  return member;
}

/** Returns the member's API client. Its calls reject with an `ApiError`. */
export function useApi(): ApiClient {
  return useMember().session.api;
}
