import { AccessibilityInfo } from 'react-native';

/** Returns the messages that the screen reader was asked to speak, oldest first. */
export function listAnnouncements() {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  return calls.map(([message]) => message);
}
