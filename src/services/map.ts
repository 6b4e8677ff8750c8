import type { ComponentType } from 'react';

export type MapComponent = ComponentType<object>;
