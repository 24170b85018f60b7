import { AppState } from 'react-native';

import { type Member, openMember } from '@/lib/auth/member';
import { startAutomaticSync } from '@/lib/sync/startAutomaticSync';

import { createRecord } from '../../core/__tests__/support/createRecord';
import { createMemoryStorage, createMemoryTokenStore } from '../support/memoryAdapters';
import { dropRequest } from '../support/simulatedPhone';

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));

const CREDENTIALS = { accessToken: 'access', refreshToken: 'refresh', user: { id: 'member', email: 'a@example.com' } };

const syncNow = jest.fn();
let member: Member;
let stopSync: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  const dependencies = {
    apiUrl: '',
    transport: dropRequest,
    tokenStore: createMemoryTokenStore(CREDENTIALS),
    keyValueStorage: createMemoryStorage(),
    getDeviceNow: () => new Date(),
  };
  member = await openMember(dependencies, CREDENTIALS);
  stopSync = startAutomaticSync({ ...member, syncEngine: { ...member.syncEngine, syncNow } });
  jest.runOnlyPendingTimers();
  syncNow.mockClear();
});
afterEach(() => stopSync());

test('leaving the app sends a pending write without waiting for a timer', async () => {
  await member.recordStore.saveChanges([{ entity: 'metrics', record: createRecord('metrics') }]);
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');
  expect(syncNow).toHaveBeenCalledTimes(1);
});

test('sync resumes when an expired session is renewed', async () => {
  member.session.state.setState({ status: 'expired' });
  await member.session.renewCredentials(CREDENTIALS);
  jest.runOnlyPendingTimers();
  expect(syncNow).toHaveBeenCalledTimes(1);
});
