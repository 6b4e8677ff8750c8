import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { previewServices } from './services';
import { App } from '../../App';

const MAX_PHONE_WIDTH = 600;

// react-native-web lacks these two, and leaves the other screen reader calls empty.
AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
AccessibilityInfo.sendAccessibilityEvent = () => {};

// On a desktop the page loads itself in a frame, so that the app's window has a phone's size.
// A browser refuses a frame with its parent's exact URL, hence the query.
const rootElement =
  window.innerWidth > MAX_PHONE_WIDTH
    ? createElement('iframe', { id: 'phone', title: 'Salpa', src: `${location.pathname}?framed` })
    : createElement(App, { services: previewServices });

registerRootComponent(() => rootElement);
