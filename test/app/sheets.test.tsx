import { act, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Modal, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from '@/components/ui/overlays/Sheet';

function OpenSheet({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <Sheet visible title={title} onClose={jest.fn()}>
        {children}
      </Sheet>
    </SafeAreaInsetsContext>
  );
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));

describe('on iOS', () => {
  beforeEach(() => jest.useFakeTimers());

  test('a sheet inside a sheet presents no second modal', () => {
    render(
      <OpenSheet title="Edit set">
        <OpenSheet title="Discard?" />
      </OpenSheet>,
    );
    advanceTime(120);
    expect(screen.getByText('Discard?', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('a sheet that replaces another is presented after its dismissal', () => {
    render(<OpenSheet key="recipe" title="Recipe" />, { wrapper: View });
    advanceTime(120);
    screen.rerender(<OpenSheet key="plan" title="Add to plan" />);
    advanceTime(119);
    expect(screen.queryByText('Add to plan')).toBeNull();
    advanceTime(1);
    expect(screen.getByText('Add to plan')).toBeOnTheScreen();
  });
});
