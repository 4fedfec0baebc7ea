import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FieldError } from './Field';

it('announces an error to screen readers', () => {
  render(<FieldError message="Enter a name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});
