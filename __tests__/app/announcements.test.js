import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ErrorBanner } from '../../components/feedback/Banner';
import { ErrorState } from '../../components/feedback/QueryFallback';
import { FieldError } from '../../components/forms/FieldFrame';
import { UNREACHABLE_MESSAGE } from '../../constants/errorMessages';
import { showErrorToast, showToast } from '../../utils/toasts';

const NETWORK_ERROR = { code: 'unavailable' };
const announceMock = AccessibilityInfo.announceForAccessibilityWithOptions;

// An icon loads its font asynchronously, which would update the tree after the test.
jest.mock('../../components/common/Icon', () => ({ Icon: () => null }));

test.each([
  ['FieldError', FieldError, { message: UNREACHABLE_MESSAGE }],
  ['ErrorBanner', ErrorBanner, { message: UNREACHABLE_MESSAGE }],
  ['ErrorState', ErrorState, { error: NETWORK_ERROR }],
])('%s announces its message once', (_, ErrorComponent, props) => {
  render(<ErrorComponent {...props} />).rerender(<ErrorComponent {...props} />);

  expect(announceMock.mock.calls).toEqual([[UNREACHABLE_MESSAGE, { queue: true }]]);
});

test('a toast is announced', () => {
  showToast('Listing withdrawn');

  expect(announceMock.mock.calls).toEqual([['Listing withdrawn', { queue: true }]]);
});

test('an error toast announces the user-facing message', () => {
  showErrorToast(NETWORK_ERROR);

  expect(announceMock.mock.calls).toEqual([[UNREACHABLE_MESSAGE, { queue: true }]]);
});
