import { AccessibilityInfo } from 'react-native';
import { showToast } from './toast';

it('announces the message to screen readers', () => {
  showToast('Saved');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});
