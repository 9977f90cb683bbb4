import { createBrowserRouter, Navigate } from 'react-router';
import { AuditLogPage } from './pages/AuditLog/AuditLogPage';
import { ClaimsPage } from './pages/Claims/ClaimsPage';
import { CorrectionsPage } from './pages/Corrections/CorrectionsPage';
import { MembersPage } from './pages/Members/MembersPage';
import { PlacesPage } from './pages/Places/PlacesPage';
import { RegistrationsPage } from './pages/Registrations/RegistrationsPage';
import { ReportsPage } from './pages/Reports/ReportsPage';
import { ModeratorGate } from './shell/ModeratorGate';
import { RouteError } from './shell/RouteError';

const defaultRedirect = <Navigate to="/registrations" replace />;

export const router = createBrowserRouter(
  [
    {
      Component: ModeratorGate,
      ErrorBoundary: RouteError,
      children: [
        { path: 'registrations/:id?', Component: RegistrationsPage },
        { path: 'claims/:id?', Component: ClaimsPage },
        { path: 'reports/:id?', Component: ReportsPage },
        { path: 'corrections/:id?', Component: CorrectionsPage },
        { path: 'places/:id?', Component: PlacesPage },
        { path: 'members/:id?', Component: MembersPage },
        { path: 'audit/:id?', Component: AuditLogPage },
        { index: true, element: defaultRedirect },
        { path: '*', element: defaultRedirect },
      ],
    },
  ],
  // Not BASE_URL, whose trailing slash would leave /console itself unmatched.
  { basename: '/console' },
);
