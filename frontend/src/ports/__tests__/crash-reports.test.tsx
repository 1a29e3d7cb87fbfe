// A crash is caught, and reported with nothing personal in it.
import { recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '@/components/error-boundary';

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: () => ({}), recordError: jest.fn() }));
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  return { ...registry, get: (name: string) => (name === 'NativeRNFBTurboCrashlytics' ? {} : registry.get(name)) };
});

test('a page that throws is reported without contacts or positions, and can start again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;
  function Page() {
    if (isBroken) throw new TypeError('No ana@example.com or (514) 555-0142 at 45.5017');
    return <Text>Search</Text>;
  }
  render(
    <ErrorBoundary onRestart={() => (isBroken = false)}>
      <Page />
    </ErrorBoundary>,
  );

  const [, report, name] = jest.mocked(recordError).mock.calls[0];
  expect([name, report.message]).toEqual(['TypeError', 'No … or (… at …']);
  expect(report.stack).not.toContain('ana@');

  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));
  expect(await screen.findByText('Search')).toBeOnTheScreen();
});
