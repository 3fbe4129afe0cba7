import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { startAppPage } from './src/app-page/start-app-page.tsx';
import { PanelPage } from './src/panel/PanelPage.tsx';
import './src/controls.css';

// `/` shows the device panel beside a phone, whose screen is an iframe of `/?app`.
const isAppPage = new URLSearchParams(location.search).has('app');

registerRootComponent(isAppPage ? startAppPage() : PanelPage);
