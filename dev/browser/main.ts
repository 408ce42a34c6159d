import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import {App} from '@/app/App';
import {createBrowserServices} from './browserServices';

createRoot(document.querySelector('#root')!).render(
  createElement(App, {services: createBrowserServices()}),
);
