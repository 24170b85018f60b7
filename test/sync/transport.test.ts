import { sendWithFetch } from '@/lib/api/http';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a response whose body never settles times out', async () => {
  jest.useFakeTimers();
  const response = new Response();
  jest.spyOn(response, 'text').mockReturnValue(new Promise(() => undefined));
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);

  const result = sendWithFetch({ url: 'http://localhost/metrics', method: 'GET', headers: {}, body: undefined });
  jest.advanceTimersByTime(30_000);
  await expect(result).rejects.toThrow('No complete response within 30000 ms');
});
