import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { previewServices } from './services';
import { App } from '../../App';

registerRootComponent(() => createElement(App, { services: previewServices }));
