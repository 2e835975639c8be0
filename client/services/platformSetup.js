import 'react-native-gesture-handler';

import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

// Coming back from the background fetches again, as coming back to a browser tab does.
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
