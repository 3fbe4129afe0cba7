import { createContext, type RefCallback } from 'react';
import type { ViewInstance } from 'react-native';

/** The `ref` of an input's view while it shows an error. `FormScrollView` provides it. */
export const InvalidInputRefContext = createContext<RefCallback<ViewInstance> | null>(null);
