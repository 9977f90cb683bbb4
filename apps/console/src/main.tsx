import '@dorobar/shared/fonts.css';
import { LanguageProvider } from '@dorobar/shared/i18n';
import { ThemeProvider } from '@dorobar/shared/theme';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { RouterProvider } from 'react-router/dom';
import './global.css';
import { i18n } from './locales';
import { router } from './router';
import { Document } from './shell/Document';
import { store } from './store';

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <Provider store={store}>
      <LanguageProvider i18n={i18n}>
        <ThemeProvider preference="system">
          <Document>
            {/* A pulsing skeleton renders on every frame, which would keep restarting a transition. */}
            <RouterProvider router={router} useTransitions={false} />
          </Document>
        </ThemeProvider>
      </LanguageProvider>
    </Provider>
  </StrictMode>,
);
