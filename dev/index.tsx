import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { installFakeBackButton } from './fakes/backButton';
import { installFakeFontScale } from './fakes/fontScale';
import { PreviewApp } from './preview/PreviewApp';
import { PreviewPage } from './preview/PreviewPage';
import { setApiUrl } from '../src/services/apiClient';

// A narrow window, such as the phone frame's iframe, shows the app alone.
const MIN_PAGE_WIDTH = 720;

installFakeBackButton();
installFakeFontScale();
setApiUrl(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000');
registerRootComponent(window.innerWidth < MIN_PAGE_WIDTH ? PreviewApp : PreviewPage);
