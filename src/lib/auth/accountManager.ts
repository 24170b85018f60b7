import { createStore, type StoreApi } from 'zustand/vanilla';

import { readData } from '@/lib/api/apiClient';

import { type Member, type MemberDependencies, openMember } from './member';
import { createPublicApi, type Credentials } from './session';

export type SignInIntent = 'sign_in' | 'sign_up';

interface AccountState {
  isRestored: boolean;
  member: Member | null;
}

export interface AccountManager {
  state: StoreApi<AccountState>;
  /** Opens the member whose credentials are stored, if any. */
  restoreMember: () => Promise<void>;
  requestCode: (email: string, intent: SignInIntent) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Ends the session and removes the member's data, unsynced writes included, from the phone. */
  signOut: () => Promise<void>;
}

interface AccountDependencies extends MemberDependencies {
  /** Removes what a member leaves outside the key-value storage, such as files and scheduled notifications. */
  clearDeviceData: () => Promise<void>;
}

export function createAccountManager(dependencies: AccountDependencies): AccountManager {
  const { tokenStore, clearDeviceData } = dependencies;
  const publicApi = createPublicApi(dependencies);
  const state = createStore<AccountState>(() => ({ isRestored: false, member: null }));

  async function removeMember(member: Member): Promise<void> {
    if (state.getState().member !== member) return;
    member.session.close();
    state.setState({ member: null });
    await Promise.all([tokenStore.clearCredentials(), member.storage.destroy(), clearDeviceData()]);
  }

  async function activateMember(credentials: Credentials): Promise<void> {
    const member = await openMember(dependencies, credentials);
    member.session.state.subscribe(({ status }) => {
      if (status === 'accountDeleted') void removeMember(member);
    });
    state.setState({ member });
  }

  async function signIn(credentials: Credentials): Promise<void> {
    const { member } = state.getState();
    // The open member is kept: a second record store on the same storage would miss the first one's writes.
    if (member?.user.id === credentials.user.id) return member.session.renewCredentials(credentials);
    // The address has a new id when its account was deleted and created again.
    if (member) await removeMember(member);
    await tokenStore.saveCredentials(credentials);
    await activateMember(credentials);
  }

  return {
    state,
    signIn,
    async restoreMember() {
      const credentials = await tokenStore.loadCredentials();
      if (credentials) await activateMember(credentials);
      state.setState({ isRestored: true });
    },
    async requestCode(email, intent) {
      await publicApi.POST('/auth/request-code', { body: { email, intent } });
    },
    async verifyCode(email, code) {
      await signIn(await readData(publicApi.POST('/auth/verify', { body: { email, code } })));
    },
    async signOut() {
      const { member } = state.getState();
      if (!member) return;
      // Sign-out works offline: without its tokens, the server session is unusable and expires.
      member.session.api.POST('/auth/sign-out').catch(() => undefined);
      await removeMember(member);
    },
  };
}
